import { Platform } from 'react-native'
import { z } from 'zod/v3'
import type { WebViewHandle } from '@/services/webView'
import { MEDIA_KINDS } from '@/types/models'
import { parseJson } from '@/utils/parseJson'
import { createCommandScript } from './injectedScripts'
import {
  MAX_MESSAGE_FIELD_LENGTH,
  type PageCommand,
  type PageMessage,
} from './pageProtocol'

const MAX_MESSAGE_LENGTH = 4 * MAX_MESSAGE_FIELD_LENGTH
const MIN_REFRESH_INTERVAL_MS = 2000

const requestIdSchema = z.number()
const textSchema = z.string().max(MAX_MESSAGE_FIELD_LENGTH)
/** Some live streams report Unix time as their position. */
const timeSecSchema = z.number().min(0).max(1e10)

const messageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('time'),
    requestId: requestIdSchema,
    currentTime: timeSecSchema,
    duration: timeSecSchema.catch(0),
    title: textSchema,
    url: textSchema,
    mediaKind: z.enum(MEDIA_KINDS),
    isPlaying: z.boolean(),
  }),
  z.object({
    type: z.literal('seekResult'),
    requestId: requestIdSchema,
    isRestored: z.boolean(),
  }),
  z.object({
    type: z.literal('title'),
    requestId: requestIdSchema,
    title: textSchema,
  }),
  z.object({ type: z.literal('refresh') }),
]) satisfies z.ZodType<PageMessage, z.ZodTypeDef, unknown>

type Reply<Type> = Extract<PageMessage, { type: Type }>

/** Sends commands to the page script. Pages are untrusted, so it accepts only valid replies to its own requests. */
export class PageBridge {
  view: WebViewHandle | null = null
  private readonly replyHandlers = new Map<
    number,
    (reply: PageMessage | null) => void
  >()
  private lastRefreshTimeMs = -Infinity

  readonly attachView = (view: WebViewHandle | null): void => {
    this.view = view
  }

  sendCommand(command: PageCommand): void {
    this.view?.evaluateScript(createCommandScript(command))
  }

  /** Resolves with null after `timeoutMs` or `cancelRequests`. */
  sendRequest<Type extends PageMessage['type']>(
    createCommand: (requestId: number) => PageCommand,
    replyType: Type,
    timeoutMs: number
  ): Promise<Reply<Type> | null> {
    // A random id prevents a third-party frame from forging the reply.
    const id = Math.floor(Math.random() * Number.MAX_SAFE_INTEGER)
    return new Promise((resolve) => {
      const handleReply = (reply: PageMessage | null): void => {
        if (reply && reply.type !== replyType) return
        clearTimeout(timer)
        this.replyHandlers.delete(id)
        resolve(reply as Reply<Type> | null)
      }
      const timer = setTimeout(() => handleReply(null), timeoutMs)
      this.replyHandlers.set(id, handleReply)
      this.sendCommand(createCommand(id))
    })
  }

  /** Resolves with null when the page does not reply within `timeoutMs`. */
  async readTitle(timeoutMs: number): Promise<string | null> {
    const reply = await this.sendRequest(
      (id) => ({ type: 'readTitle', requestId: id }),
      'title',
      timeoutMs
    )
    return reply && reply.title
  }

  cancelRequests(): void {
    this.replyHandlers.forEach((handleReply) => handleReply(null))
  }

  handleMessage(data: string): void {
    if (data.length > MAX_MESSAGE_LENGTH) return
    const message = messageSchema.safeParse(parseJson(data)).data
    if (message?.type === 'refresh') this.handleRefresh()
    else if (message) this.replyHandlers.get(message.requestId)?.(message)
  }

  private handleRefresh(): void {
    // iOS has a native pull to refresh.
    if (Platform.OS === 'ios') return
    if (Date.now() - this.lastRefreshTimeMs < MIN_REFRESH_INTERVAL_MS) return
    this.lastRefreshTimeMs = Date.now()
    this.view?.reload()
  }
}
