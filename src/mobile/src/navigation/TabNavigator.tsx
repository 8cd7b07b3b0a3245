import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useColors } from '@/components/colors'
import { Icon } from '@/components/Icon'
import type { IconName } from '@/components/Icon'
import { HistoryScreen } from '@/screens/HistoryScreen'
import { HomeScreen } from '@/screens/HomeScreen'
import { MeetingsScreen } from '@/screens/MeetingsScreen'
import { SettingsScreen } from '@/screens/SettingsScreen'
import { TranslateScreen } from '@/screens/TranslateScreen'
import { createPaidLayout } from './createPaidLayout'
import type { TabParamList } from './types'

const Tab = createBottomTabNavigator<TabParamList>()

const TAB_BAR_HEIGHT = 56

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: 'audio-lines',
  History: 'history',
  Meetings: 'users',
  Translate: 'languages',
  Settings: 'settings',
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation()
  const colors = useColors()
  const insets = useSafeAreaInsets()
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`tabs.${route.name}`),
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: styles.label,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={TAB_ICONS[route.name]}
            size={23}
            color={focused ? 'primary' : 'textSecondary'}
          />
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen
        name="Meetings"
        component={MeetingsScreen}
        layout={createPaidLayout('meetings')}
      />
      <Tab.Screen
        name="Translate"
        component={TranslateScreen}
        layout={createPaidLayout('translation')}
      />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  )
}

const styles = StyleSheet.create({
  // The negative margin reclaims the tab's padding, so that every label fits at 320 points.
  label: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '600',
    marginHorizontal: -5,
    maxWidth: 120,
  },
})
