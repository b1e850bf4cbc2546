import { useState, type ReactElement } from 'react'
import logoUrl from '../assets/logo.svg'
import {
  ARTICLE_PAGE,
  AUDIO_PAGE,
  EPISODE,
  LECTURE,
  VIDEO_PAGE,
} from './samples'

const COPIED_LABEL_DURATION_MS = 1500

type SampleLinkProps = { title: string; url: string }

function SampleLink({ title, url }: SampleLinkProps): ReactElement {
  const [isCopied, setIsCopied] = useState(false)

  async function copyUrl(): Promise<void> {
    await navigator.clipboard.writeText(url)
    setIsCopied(true)
    setTimeout(() => setIsCopied(false), COPIED_LABEL_DURATION_MS)
  }

  return (
    <li>
      <div>
        <h2>{title}</h2>
        <code>{url}</code>
      </div>
      <button onClick={copyUrl}>{isCopied ? 'Copied' : 'Copy'}</button>
    </li>
  )
}

type SidebarProps = { isDemo: boolean }

export function Sidebar({ isDemo }: SidebarProps): ReactElement {
  return (
    <>
      {/* React hoists this into <head>. index.html cannot link to a file outside Vite's root. */}
      <link rel="icon" href={logoUrl} />
      <h1>
        <img src={logoUrl} alt="" width={40} height={40} />
        Browser preview
      </h1>
      <p>
        Copy a sample link and paste it into the app. While it plays, mark a
        moment and add a voice or text note.
      </p>
      <ul>
        <SampleLink title="Sample podcast" url={EPISODE.url} />
        <SampleLink title="Sample video" url={LECTURE.url} />
        <SampleLink title="Web page with video" url={VIDEO_PAGE.url} />
        <SampleLink title="Web page with audio" url={AUDIO_PAGE.url} />
        <SampleLink title="Web page without media" url={ARTICLE_PAGE.url} />
      </ul>
      {isDemo ? (
        <a href="/">Leave the demo</a>
      ) : (
        <a href="/?demo">Explore the demo</a>
      )}
    </>
  )
}
