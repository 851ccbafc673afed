@theme {
  --default-transition-duration: 120ms;
  --ease-out: cubic-bezier(0.2, 0.9, 0.3, 1);
  --animate-fade-in: fade-in 180ms var(--ease-out);
  --animate-pop-in: pop-in 180ms var(--ease-out);
  --animate-slide-in: slide-in 220ms var(--ease-out);

  @keyframes fade-in {
    from {
      opacity: 0;
    }
  }

  @keyframes pop-in {
    from {
      opacity: 0;
      scale: 0.97;
    }
  }

  @keyframes slide-in {
    from {
      translate: var(--slide-from);
    }
  }
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after {
    animation: none !important;
    transition: none !important;
  }
}
