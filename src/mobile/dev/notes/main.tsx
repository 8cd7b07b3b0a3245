import { createRoot } from 'react-dom/client'
import { trackForegroundApp } from '../phone/phoneStore'
import '../phone/screen.css'
import { NotesApp } from './NotesApp'
import './notes.css'

const rootElement = document.getElementById('root')!
trackForegroundApp(rootElement, 'notes')
createRoot(rootElement).render(<NotesApp />)
