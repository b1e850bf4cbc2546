import type { OnVideoErrorData } from 'react-native-video'
import type { MediaFailure } from '../video'

const FAILURE_BY_ERROR_CODE: Record<string, MediaFailure> = {
  // iOS: NSURLErrorDomain
  '-1001': 'network', // TimedOut
  '-1003': 'network', // CannotFindHost
  '-1004': 'network', // CannotConnectToHost
  '-1005': 'network', // NetworkConnectionLost
  '-1006': 'network', // DNSLookupFailed
  '-1009': 'network', // NotConnectedToInternet
  '-1020': 'network', // DataNotAllowed
  '-1200': 'network', // SecureConnectionFailed
  '-1008': 'notFound', // ResourceUnavailable
  '-1011': 'notFound', // BadServerResponse
  '-1100': 'notFound', // FileDoesNotExist
  '-1102': 'notFound', // NoPermissionsToReadFile

  // iOS: AVFoundationErrorDomain
  '-11821': 'unsupported', // DecodeFailed
  '-11828': 'unsupported', // FileFormatNotRecognized
  '-11829': 'unsupported', // FileFailedToParse
  '-11833': 'unsupported', // DecoderNotFound
  '-11850': 'unsupported', // ServerIncorrectlyConfigured

  // Android: "2" followed by the code of media3's PlaybackException
  '22001': 'network', // IO_NETWORK_CONNECTION_FAILED
  '22002': 'network', // IO_NETWORK_CONNECTION_TIMEOUT
  '22004': 'notFound', // IO_BAD_HTTP_STATUS
  '22005': 'notFound', // IO_FILE_NOT_FOUND
  '22003': 'unsupported', // IO_INVALID_HTTP_CONTENT_TYPE
  '23001': 'unsupported', // PARSING_CONTAINER_MALFORMED
  '23002': 'unsupported', // PARSING_MANIFEST_MALFORMED
  '23003': 'unsupported', // PARSING_CONTAINER_UNSUPPORTED
  '23004': 'unsupported', // PARSING_MANIFEST_UNSUPPORTED
  '24001': 'unsupported', // DECODER_INIT_FAILED
  '24003': 'unsupported', // DECODING_FAILED
  '24004': 'unsupported', // DECODING_FORMAT_EXCEEDS_CAPABILITIES
  '24005': 'unsupported', // DECODING_FORMAT_UNSUPPORTED
}

export function getMediaFailure({ error }: OnVideoErrorData): MediaFailure {
  return (
    FAILURE_BY_ERROR_CODE[String(error.errorCode ?? error.code)] ?? 'unknown'
  )
}
