/** Names this phone in the preview: it namespaces the browser's storage, and is the identity token. */
export const previewPhone =
  new URLSearchParams(location.search).get('phone') || 'solo';
