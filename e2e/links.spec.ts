import { randomUUID } from 'node:crypto'
import { goBack, playLink, submitLink } from './actions'
import { expect } from './fixtures'
import { MP3_BYTES, serveBody, test } from './linksServer'
import { getButton, getHeading } from './locators'
import { expectPlaybackToAdvance } from './media'

const HTML = '<!doctype html><title>Episode</title>'
const serveMp3 = serveBody('audio/mpeg', MP3_BYTES)

test('a signed query is requested byte for byte', async ({ page, server }) => {
  const target = '/Ep.MP3?Expires=1&Signature=a~b%2F'
  server.handleRequests(serveMp3)

  await playLink(page, server.origin + target)

  expect(new Set(server.requests.map(({ url }) => url))).toEqual(
    new Set([target])
  )
})

test('redirects with a new token each time give one project', async ({
  page,
  server,
}) => {
  server.handleRequests((request, response) => {
    if (request.url !== '/latest') return serveMp3(request, response)
    response.writeHead(302, { Location: `/media?token=${randomUUID()}` }).end()
  })

  await playLink(page, `${server.origin}/latest`)
  await page.reload()
  await playLink(page, `${server.origin}/latest`)
  await goBack(page)

  await expect(getButton(page, /, No snaps/)).toHaveText([/latest/])
})

test('a server that refuses HEAD and ignores Range is accepted', async ({
  page,
  server,
}) => {
  server.handleRequests((request, response) => {
    if (request.method === 'HEAD') response.writeHead(405).end()
    else serveMp3(request, response)
  })

  await playLink(page, `${server.origin}/episode`)

  expect(server.requests[0]!.method).toBe('GET')
  expect(server.requests[0]!.headers.range).toBe('bytes=0-0')
})

test('an endless stream plays, and its probe is closed', async ({
  page,
  server,
}) => {
  server.handleRequests((_request, response) =>
    response.setHeader('Content-Type', 'audio/mpeg').write(MP3_BYTES)
  )

  await submitLink(page, `${server.origin}/radio`)

  await expectPlaybackToAdvance(page)
  await expect.poll(() => server.requests[0]!.socket.destroyed).toBe(true)
})

test('the probe sends no cookies', async ({ page, context, server }) => {
  await context.addCookies([{ name: 'id', value: '1', url: server.origin }])
  server.handleRequests(serveMp3)

  await playLink(page, `${server.origin}/episode`)

  const [probeRequest, playerRequest] = server.requests
  expect(probeRequest!.headers.cookie).toBeUndefined()
  // This proves that the cookie applies to the server.
  expect(playerRequest!.headers.cookie).toBe('id=1')
})

test('a server that never responds shows the timeout', async ({
  page,
  server,
}) => {
  await page.clock.install()
  await submitLink(page, `${server.origin}/episode`)
  await expect.poll(() => server.requests.length).toBe(1)

  await page.clock.fastForward(10_000)

  await expect(page.getByRole('alert')).toHaveText(/took too long to answer/)
})

for (const contentType of ['video/mpeg', 'application/octet-stream']) {
  test(`an MP3 served as ${contentType} shows the waveform`, async ({
    page,
    server,
  }) => {
    server.handleRequests(serveBody(contentType, MP3_BYTES))

    await playLink(page, `${server.origin}/episode`)

    await expect(page.getByTestId('waveform').first()).toBeVisible()
  })
}

for (const { path, contentType } of [
  { path: '/ep.mp3', contentType: 'text/html' },
  { path: '/download', contentType: 'application/octet-stream' },
]) {
  test(`HTML at ${path} served as ${contentType} fails and creates no project`, async ({
    page,
    server,
  }) => {
    server.handleRequests(serveBody(contentType, HTML))

    await submitLink(page, server.origin + path)

    await expect(getHeading(page, "Can't play this media")).toBeVisible()
    await goBack(page)
    await expect(page.getByText('Keep the moments that matter')).toBeVisible()
  })
}

test('a web page is named as a page', async ({ page, server }) => {
  server.handleRequests(serveBody('text/html', HTML))

  await submitLink(page, `${server.origin}/show`)

  await expect(page.getByRole('alert')).toHaveText(/is a web page/)
})
