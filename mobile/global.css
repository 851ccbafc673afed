@import 'tailwindcss/theme.css' layer(theme);
@import 'tailwindcss/utilities.css' source(none);
@import 'nativewind/theme';
@import '@kardhara/tokens/phone-theme.css';

@source './app';
@source './components';
@source './features';
/* Ordinary words in the source that Tailwind takes for classes which a phone lacks. */
@source not inline('block inline table grid fixed sticky overline');

/* Android selects a bundled font by family name only, so each weight is a family. */
@theme inline {
  --font-weight-*: initial;
  --font-sans: IBMPlexSans_400Regular;
  --font-medium: IBMPlexSans_500Medium;
  --font-semibold: IBMPlexSans_600SemiBold;
  --font-serif: IBMPlexSerif_400Regular;
  --font-serif-italic: IBMPlexSerif_400Regular_Italic;
  --font-serif-semibold: IBMPlexSerif_600SemiBold;
  --font-mono: JetBrainsMono_500Medium;
}
