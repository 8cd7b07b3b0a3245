import { createRoot } from 'react-dom/client'
import { Panel } from './Panel'
import './panel.css'
import { PhoneFrames } from './PhoneFrames'

createRoot(document.getElementById('root')!).render(
  <>
    <PhoneFrames />
    <Panel />
  </>
)
