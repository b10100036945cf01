// Browsers offer crypto.randomUUID only over TLS, and the web build is also tried over a plain local network.
export { v4 as newId } from 'uuid';
