import { createRoot } from 'react-dom/client'
import { Dimensions } from 'react-native'
import { createAppLoader } from '@/runtime/createAppLoader'
import { App } from '../App'
import { phoneStore, trackForegroundApp } from './phone/phoneStore'
import './phone/screen.css'
import { createPreviewServices } from './services/createPreviewServices'

const rootElement = document.getElementById('root')!
if (phoneStore.getState().hasLargeText) {
  document.body.classList.add('large-text')
  Dimensions.get('window').fontScale = 2
}
trackForegroundApp(rootElement, 'orbquill')

const loader = createAppLoader(await createPreviewServices())
createRoot(rootElement).render(<App loader={loader} />)
