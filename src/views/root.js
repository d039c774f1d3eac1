import { useFonts } from 'expo-font'
import { StatusBar, StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { PaperProvider } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider, useSelector } from 'react-redux'

import { CrashBoundary } from '@components/crash-boundary'
import { PdfTrial } from '@components/pdf-trial'
import { Prompt } from '@components/prompt'
import { Snackbar } from '@components/snackbar'
import { TapShield } from '@components/tap-shield'
import { getStartup } from '@core/startup'
import { RecoveryScreen } from '@pages/recovery'
import { colors } from '@styles'
import { fontFiles } from '@styles/fonts'
import { paperTheme } from '@styles/themes'

import { useWidgets, WidgetsContext } from './hooks'
import { Routes } from './routes'

function App () {
  const { ModalHost } = useWidgets()
  const { isOpen, failure } = useSelector(getStartup)
  const [hasFonts, fontError] = useFonts(fontFiles)
  if (!hasFonts && !fontError) return null
  return (
    <CrashBoundary>
      <ModalHost>
        <PdfTrial />
        {isOpen && <Routes />}
        {failure && <RecoveryScreen failure={failure} />}
        <Snackbar />
        <Prompt />
      </ModalHost>
    </CrashBoundary>
  )
}

export const Root = ({ store, widgets }) => (
  <GestureHandlerRootView style={styles.root}>
    <Provider store={store}>
      <WidgetsContext value={widgets}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <PaperProvider theme={paperTheme}>
              <StatusBar barStyle='dark-content' />
              <TapShield><App /></TapShield>
            </PaperProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </WidgetsContext>
    </Provider>
  </GestureHandlerRootView>
)

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.ground }
})
