import { screen } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'
import { expect, it, vi } from 'vitest'
import { renderApp, runAndSettle } from './test/app/renderApp'
import { TextSelectionApp } from './TextSelectionApp'

async function renderSelection({ isSubscribed = true } = {}) {
  const onFinish = vi.fn()
  const app = await renderApp({
    isSubscribed,
    renderRoot: (loader) => (
      <TextSelectionApp
        loader={loader}
        text="Good morning."
        isEditable
        onFinish={onFinish}
      />
    ),
  })
  return { ...app, onFinish }
}

it('renders the selection for a subscriber', async () => {
  const app = await renderSelection()

  expect(app.listDefects()).toEqual([])
  expect(screen.getByDisplayValue('Good morning.')).toBeOnTheScreen()
})

it('renders the Paywall for a free user', async () => {
  const app = await renderSelection({ isSubscribed: false })

  expect(app.listDefects()).toEqual([])
  expect(screen.getByText('Restore purchases')).toBeOnTheScreen()
})

it('returns to the calling app on the hardware back button', async () => {
  const { onFinish } = await renderSelection()

  await runAndSettle(() => DeviceEventEmitter.emit('hardwareBackPress'))

  expect(onFinish).toHaveBeenCalledExactlyOnceWith(null)
})
