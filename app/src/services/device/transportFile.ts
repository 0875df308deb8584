/** React Native's FormData reads the file itself. */
export const transportFile = async (uri: string) =>
  ({uri, name: 'photo.jpg', type: 'image/jpeg'}) as unknown as Blob;
