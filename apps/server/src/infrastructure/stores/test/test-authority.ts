import { generateKeyPairSync, X509Certificate } from "node:crypto";
import jsonwebtoken from "jsonwebtoken";
import jsrsasign from "jsrsasign";

/** Apple's library requires these extensions, whose value is an ASN.1 NULL. */
const INTERMEDIATE_MARKER = { extname: "1.2.840.113635.100.6.2.1", extn: "0500" };
const LEAF_MARKER = { extname: "1.2.840.113635.100.6.11.1", extn: "0500" };
const CA_CONSTRAINT = { extname: "basicConstraints", cA: true };

export function generatePemKeyPair() {
  return generateKeyPairSync("ec", {
    namedCurve: "P-256",
    publicKeyEncoding: { type: "spki", format: "pem" },
    privateKeyEncoding: { type: "pkcs8", format: "pem" },
  });
}

/** Without `issuer`, the certificate is self-signed. */
function issueCertificate(name: string, extensions, issuer?) {
  const { publicKey, privateKey } = generatePemKeyPair();
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: "200101000000Z",
    notafter: "20990101000000Z",
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: "SHA256withECDSA",
    cakey: issuer?.privateKey ?? privateKey,
  });
  return { name, privateKey, bytes: new X509Certificate(certificate.getPEM()).raw };
}

/** Creates a certificate chain shaped like Apple's, under a root of its own. */
export function createTestAuthority() {
  const root = issueCertificate("Test root", [CA_CONSTRAINT]);
  const intermediate = issueCertificate("Test CA", [CA_CONSTRAINT, INTERMEDIATE_MARKER], root);
  const leaf = issueCertificate("Test signer", [LEAF_MARKER], intermediate);
  const x5c = [leaf, intermediate, root].map(({ bytes }) => bytes.toString("base64"));
  return {
    rootCertificate: root.bytes,
    signPayload: (payload, privateKey = leaf.privateKey) =>
      jsonwebtoken.sign(payload, privateKey, { algorithm: "ES256", header: { x5c } }),
  };
}
