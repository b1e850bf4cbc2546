import { isNavigationAllowed } from './isNavigationAllowed'

function getDecisions(url: string) {
  return {
    mainFrame: isNavigationAllowed(url, true),
    subframe: isNavigationAllowed(url, false),
    unknownFrame: isNavigationAllowed(url, null),
  }
}

it.each(['https://example.com/', 'HTTP://example.com/'])(
  'allows %s in every frame',
  (url) => {
    expect(getDecisions(url)).toEqual({
      mainFrame: true,
      subframe: true,
      unknownFrame: true,
    })
  }
)

it.each([
  'about:blank',
  'about:srcdoc',
  'blob:https://example.com/1',
  'data:text/html,player',
])('refuses %s only in the main frame', (url) => {
  expect(getDecisions(url)).toEqual({
    mainFrame: false,
    subframe: true,
    unknownFrame: true,
  })
})

it.each([
  'tel:5550100',
  'intent://watch#Intent;scheme=https;end',
  'youtube://watch?next=https://example.com/',
  'javascript:alert(1)',
  'file:///notes.txt',
  'content://media/1',
])('refuses %s in every frame', (url) => {
  expect(getDecisions(url)).toEqual({
    mainFrame: false,
    subframe: false,
    unknownFrame: false,
  })
})
