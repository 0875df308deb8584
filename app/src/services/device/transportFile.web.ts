export const transportFile = async (uri: string): Promise<Blob> =>
  (await fetch(uri)).blob();
