import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { NavigationContainer, useIsFocused } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { StyleSheet, View } from 'react-native'

import { CrashBoundary } from '@components/crash-boundary'
import { shieldLastTap } from '@components/tap-shield'
import { TabBar } from '@layouts/tab-bar'
import { DashboardScreen } from '@pages/dashboard'
import { FolderScreen } from '@pages/folder'
import { HomeScreen } from '@pages/home'
import { ItemScreen } from '@pages/item'
import { LicencesScreen } from '@pages/licences'
import { RecorderScreen } from '@pages/recorder'
import { SearchScreen } from '@pages/search'
import { SettingsScreen } from '@pages/settings'
import { StorageScreen } from '@pages/storage'
import { navigationTheme } from '@styles/themes'

import { useWidgets } from './hooks'

const Stack = createNativeStackNavigator()
const Tab = createBottomTabNavigator()

// A full-screen back gesture would fight swipes, sliders and zoom.
const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false }

const withBoundary = ({ navigation, children }) => (
  <CrashBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>{children}</CrashBoundary>
)

// A browser keeps the other tabs under the chosen one, where the Tab key would still reach them.
const TabScreen = props => <View inert={!useIsFocused()} style={styles.fill}>{withBoundary(props)}</View>

function StackedScreen ({ navigation, route, children }) {
  const { BackStep } = useWidgets()
  return (
    <>
      {route.name !== 'Tabs' && <BackStep onBack={() => navigation.goBack()} />}
      {withBoundary({ navigation, children })}
    </>
  )
}

const Tabs = () => (
  <Tab.Navigator screenOptions={{ headerShown: false }} screenLayout={props => <TabScreen {...props} />} tabBar={props => <TabBar {...props} />}>
    <Tab.Screen name='Home' component={HomeScreen} options={{ icon: 'folder-outline' }} />
    <Tab.Screen name='Search' component={SearchScreen} options={{ icon: 'magnify' }} />
    <Tab.Screen name='Dashboard' component={DashboardScreen} options={{ icon: 'chart-box-outline' }} />
    <Tab.Screen name='Settings' component={SettingsScreen} options={{ icon: 'cog-outline' }} />
  </Tab.Navigator>
)

export const Routes = () => (
  <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }} onStateChange={shieldLastTap}>
    <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={props => <StackedScreen {...props} />}>
      <Stack.Screen name='Tabs' component={Tabs} />
      <Stack.Screen name='Folder' component={FolderScreen} />
      <Stack.Screen name='Item' component={ItemScreen} />
      <Stack.Screen name='Recorder' component={RecorderScreen} />
      <Stack.Screen name='Storage' component={StorageScreen} />
      <Stack.Screen name='Licences' component={LicencesScreen} />
    </Stack.Navigator>
  </NavigationContainer>
)

const styles = StyleSheet.create({
  fill: { flex: 1 }
})
