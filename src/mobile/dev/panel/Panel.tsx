import type { ReactElement } from 'react'
import { openAppLink } from '../phone/phoneEvents'
import { phoneStore } from '../phone/phoneStore'
import { ClipButtons } from './ClipButtons'
import { PhoneCheckbox, PhoneSelect } from './controls'
import { sampleDataChannel } from './sampleDataChannel'

export function Panel(): ReactElement {
  return (
    <aside>
      <h1>Orbquill preview</h1>
      <h2>Speak</h2>
      <ClipButtons />
      <PhoneCheckbox
        label="Use this computer’s microphone"
        field="usesComputerMicrophone"
      />

      <h2>Conditions</h2>
      <PhoneCheckbox label="Airplane mode" field="isAirplaneMode" />
      <PhoneCheckbox label="Incoming call" field="isCallActive" />
      <PhoneCheckbox label="Keyboard enabled" field="isKeyboardEnabled" />
      <PhoneCheckbox label="Keyboard full access" field="hasFullAccess" />
      <PhoneSelect
        label="Location"
        field="location"
        options={['paris', 'london', 'unavailable']}
      />
      <PhoneSelect
        label="Subscription"
        field="subscription"
        options={['none', 'active', 'trial', 'expired', 'refunded']}
      />
      <button
        onClick={() =>
          phoneStore.setState({ isAppRunning: false, launchUrl: null })
        }
      >
        Force quit
      </button>
      <button onClick={() => sampleDataChannel.postMessage(null)}>
        Load sample data
      </button>
      <form action={(values) => openAppLink(String(values.get('url')))}>
        <input
          name="url"
          aria-label="Open a link"
          placeholder="Open a link: orbquill://…"
        />
      </form>

      <h2>Phone</h2>
      <PhoneSelect
        label="Platform"
        field="platform"
        options={['ios', 'android']}
      />
      <PhoneSelect
        label="Language"
        field="languageTag"
        options={['en-US', 'en-GB', 'fr-FR', 'de-DE', 'es-ES']}
      />
      <PhoneSelect
        label="Width"
        field="screenWidth"
        options={[320, 390, 430]}
      />
      <PhoneCheckbox label="200% text" field="hasLargeText" />
    </aside>
  )
}
