import 'react-native-gesture-handler/jestSetup'
import { configure } from '@testing-library/react-native'
import { StyleCollection } from 'react-native-css/native'
import nativeStyles from '../.cache/native-styles.json'

// FlashList draws no rows until it has measured them, and Jest has no layout.
jest.mock('@shopify/flash-list', () => ({
  ...jest.requireActual('@shopify/flash-list'),
  FlashList: jest.requireActual('react-native').FlatList,
}))

// On Android the picker requires its native module at import.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}))

StyleCollection.inject(nativeStyles.stylesheet)
configure({ asyncUtilTimeout: 10_000 })
