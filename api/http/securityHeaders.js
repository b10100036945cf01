import helmet from 'helmet';

const OWN_AND_PICKED = ["'self'", 'blob:', 'data:'];

export const securityHeaders = () =>
  helmet({
    contentSecurityPolicy: {
      directives: {
        // A file that the user picks reaches the web app as a blob: or data: address.
        connectSrc: OWN_AND_PICKED,
        imgSrc: OWN_AND_PICKED,
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        // TLS is the proxy's job, and a trial on the local network has none.
        upgradeInsecureRequests: null,
      },
    },
    // The university's other hosts are not ours to pin to HTTPS.
    strictTransportSecurity: { includeSubDomains: false },
  });
