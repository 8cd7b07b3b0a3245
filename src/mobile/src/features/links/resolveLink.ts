import { isRecent, launchDocumentSchema } from '@orbquill/contracts/handoff'
import { WIDGET_ACTIONS } from '@orbquill/contracts/widget'
import type { WidgetAction } from '@orbquill/contracts/widget'
import {
  readDocument,
  USER_ACTION_TIMEOUT_MS,
} from '@/features/handoff/documents'
import type { AccessStore } from '@/features/subscription/types'
import type { WidgetPublisher } from '@/features/widgets/createWidgetPublisher'
import type { RootStackParamList } from '@/navigation/types'
import type { SharedContainer } from '@/services/SharedContainer'
import { consumeSharedText } from './sharedText'

// React Native's URL class does not parse the host of a custom scheme.
const LINK_PATTERN =
  /^orbquill:\/\/([a-z-]+(?:\/[a-z-]+)?)\/?(?:\?token=([\w-]+))?(?:[?&#]|$)/

export type LinkTarget = {
  [Name in keyof RootStackParamList]: {
    routeName: Name
    params?: RootStackParamList[Name]
    shouldTurnOnKeyboardMode?: boolean
    /** Replaces the Paywall once the app is unlocked. */
    unlockedTarget?: LinkTarget
  }
}[keyof RootStackParamList]

interface LinkDependencies {
  sharedContainer: SharedContainer
  accessStore: AccessStore
  widgetPublisher: WidgetPublisher
}

async function redeemLaunchToken(
  sharedContainer: SharedContainer,
  token: string | null
): Promise<boolean> {
  const launch = await readDocument(
    sharedContainer,
    'launch',
    launchDocumentSchema
  )
  if (launch?.token !== token) return false
  await sharedContainer.deleteDocument('launch')
  return isRecent(launch.createdAt, Date.now(), USER_ACTION_TIMEOUT_MS)
}

async function resolveWidgetAction(
  { widgetPublisher }: LinkDependencies,
  action: WidgetAction,
  token: string | null
): Promise<LinkTarget> {
  switch (action) {
    case 'calendar':
      return { routeName: 'Calendar' }
    case 'search':
      return {
        routeName: 'Tabs',
        params: { screen: 'History', params: { shouldFocusSearch: true } },
      }
    case 'dictate':
      // The Dictation screen records as soon as it opens.
      return (await widgetPublisher.redeemLinkToken(token))
        ? { routeName: 'Dictation' }
        : { routeName: 'Tabs', params: { screen: 'Home' } }
    case 'keyboard-mode':
      return {
        routeName: 'KeyboardModeReady',
        shouldTurnOnKeyboardMode: await widgetPublisher.redeemLinkToken(token),
      }
  }
}

async function resolveWidgetLink(
  dependencies: LinkDependencies,
  action: WidgetAction,
  token: string | null
): Promise<LinkTarget> {
  if (dependencies.accessStore.getState().isEntitled)
    return resolveWidgetAction(dependencies, action, token)
  return {
    routeName: 'Paywall',
    params: { feature: 'widgets' },
    // Without the token, a purchase does not open the microphone.
    unlockedTarget: await resolveWidgetAction(dependencies, action, null),
  }
}

/**
 * Null for an unknown link. Any app or web page can send a link, so a target that opens the
 * microphone needs a token from the container, which this call uses up.
 */
export async function resolveLink(
  dependencies: LinkDependencies,
  url: string
): Promise<LinkTarget | null> {
  const { sharedContainer } = dependencies
  const [, path, token = null] = LINK_PATTERN.exec(url) ?? []
  const widgetAction = WIDGET_ACTIONS.find(
    (action) => path === `widget/${action}`
  )
  if (widgetAction) return resolveWidgetLink(dependencies, widgetAction, token)
  switch (path) {
    case 'keyboard-mode':
      return {
        routeName: 'KeyboardModeReady',
        shouldTurnOnKeyboardMode: await redeemLaunchToken(
          sharedContainer,
          token
        ),
      }
    case 'control':
      // The `control` document turns the mode on, because the iOS control sends no link.
      return { routeName: 'KeyboardModeReady' }
    case 'models':
      return { routeName: 'Models' }
    case 'translate':
      return {
        routeName: 'Tabs',
        params: {
          screen: 'Translate',
          params: { text: await consumeSharedText(sharedContainer) },
        },
      }
    default:
      return null
  }
}
