import { createRoot } from 'react-dom/client'
import { createAppLoader } from '@/runtime/createAppLoader'
import { App } from '../App'
import { phoneStore, trackForegroundApp } from './phone/phoneStore'
import './phone/screen.css'
import { createPreviewServices } from './services/createPreviewServices'

const rootElement = document.getElementById('root')!
document.body.classList.toggle('large-text', phoneStore.getState().hasLargeText)
trackForegroundApp(rootElement, 'orbquill')

const loader = createAppLoader(await createPreviewServices())
createRoot(rootElement).render(<App loader={loader} />)
