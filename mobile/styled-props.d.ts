import 'react-native'

// Not `react-native-css/types`, which would also accept `className` on unstyled components that ignore it.
declare module 'react-native' {
  interface ScrollViewProps {
    className?: string
    contentContainerClassName?: string
  }
}
