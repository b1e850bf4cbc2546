import { render } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { Notice } from './Notice'

it.each([
  ['danger', [['Not saved. Storage is full.']]],
  ['warning', [['Not saved. Storage is full.']]],
  ['neutral', []],
] as const)('a %s notice announces %j', (tone, expectedCalls) => {
  const announce = jest
    .mocked(AccessibilityInfo.announceForAccessibility)
    .mockClear()

  render(
    <Notice
      tone={tone}
      icon="info"
      title="Not saved"
      message="Storage is full."
    />
  )

  expect(announce.mock.calls).toEqual(expectedCalls)
})
