import { createRoot } from 'react-dom/client'
import { BackHandler, Dimensions } from 'react-native'
import { createAppLoader } from '@/runtime/createAppLoader'
import { sampleDataChannel } from './panel/sampleDataChannel'
import { phoneStore, trackForegroundApp } from './phone/phoneStore'
import './phone/screen.css'
import { loadSampleData } from './sampleData/loadSampleData'
import { ActivitySwitch } from './selection/ActivitySwitch'
import { createPreviewServices } from './services/createPreviewServices'

const rootElement = document.getElementById('root')!
if (phoneStore.getState().hasLargeText) {
  document.body.classList.add('large-text')
  Dimensions.get('window').fontScale = 2
}
trackForegroundApp(rootElement, 'orbquill')
// The preview has no back button, for which react-native-web would log an error.
BackHandler.addEventListener = () => ({ remove() {} })

const loader = createAppLoader(await createPreviewServices())
sampleDataChannel.onmessage = async () => {
  const { services, recordChanges } = await loader.getRuntime()
  await loadSampleData(services.database, recordChanges)
}
createRoot(rootElement).render(<ActivitySwitch loader={loader} />)
