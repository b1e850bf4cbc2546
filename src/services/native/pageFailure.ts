import type { PageFailure } from '../webView'

const FAILURE_BY_ERROR_CODE: Record<string, PageFailure> = {
  // iOS: NSURLErrorDomain
  '-1003': 'hostNotFound', // CannotFindHost
  '-1006': 'hostNotFound', // DNSLookupFailed
  '-1001': 'network', // TimedOut
  '-1004': 'network', // CannotConnectToHost
  '-1005': 'network', // NetworkConnectionLost
  '-1009': 'network', // NotConnectedToInternet
  '-1018': 'network', // InternationalRoamingOff
  '-1020': 'network', // DataNotAllowed
  '-1200': 'insecure', // SecureConnectionFailed
  '-1201': 'insecure', // ServerCertificateHasBadDate
  '-1202': 'insecure', // ServerCertificateUntrusted
  '-1203': 'insecure', // ServerCertificateHasUnknownRoot
  '-1204': 'insecure', // ServerCertificateNotYetValid

  // Android: WebViewClient
  '-2': 'hostNotFound', // ERROR_HOST_LOOKUP, also when offline
  '-6': 'network', // ERROR_CONNECT
  '-7': 'network', // ERROR_IO
  '-8': 'network', // ERROR_TIMEOUT
  '-11': 'insecure', // ERROR_FAILED_SSL_HANDSHAKE
  '-16': 'insecure', // ERROR_UNSAFE_RESOURCE
}

/** Marks a certificate error on Android, whose code is an `SslError` constant. */
const SSL_ERROR_PREFIX = 'SSL error: '

export function getPageFailure(code: number, description: string): PageFailure {
  if (description.startsWith(SSL_ERROR_PREFIX)) return 'insecure'
  return FAILURE_BY_ERROR_CODE[code] ?? 'unknown'
}
