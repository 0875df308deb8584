/** nitro-image's native half and the disk. An image is a function from a point to the name of what is there. */
type Paint = (x: number, y: number) => string;

export const disk = {
  files: new Map<string, {image: FakeImage; quality: number}>(),
  full: false,
  /** Bytes for each point of JPEG quality. */
  busyness: 1000,
};

export class FakeImage {
  width: number;
  height: number;
  paint: Paint;
  disposed = false;

  constructor(width: number, height: number, paint: Paint) {
    this.width = width;
    this.height = height;
    this.paint = paint;
  }

  dispose() {
    this.disposed = true;
  }

  private use() {
    if (this.disposed) {
      throw new Error('Used after dispose');
    }
  }

  async renderIntoAsync(
    image: FakeImage,
    left: number,
    top: number,
    width: number,
    height: number,
  ) {
    this.use();
    image.use();
    return new FakeImage(this.width, this.height, (x, y) => {
      const [across, down] = [(x - left) / width, (y - top) / height];
      return across >= 0 && across < 1 && down >= 0 && down < 1
        ? image.paint(across * image.width, down * image.height)
        : this.paint(x, y);
    });
  }

  async toEncodedImageDataAsync(_format: string, quality: number) {
    this.use();
    return {
      buffer: new ArrayBuffer(quality * disk.busyness),
      width: this.width,
      height: this.height,
    };
  }

  async toThumbHashAsync() {
    return Uint8Array.of(1, 2, 255).buffer;
  }

  async saveToFileAsync(path: string, _format: string, quality: number) {
    this.use();
    // A write that fails still leaves the start of its file.
    disk.files.set(path, {image: this, quality});
    if (disk.full) {
      throw new Error('No space left on device');
    }
  }
}

export const imageFactory = {
  createBlankImageAsync: async (width: number, height: number) =>
    new FakeImage(width, height, () => 'white'),
  loadFromEncodedImageDataAsync: async ({width, height}: FakeImage) =>
    new FakeImage(width, height, () => 'decoded'),
};

export const fileSystem = {
  TemporaryDirectoryPath: '/tmp/',
  exists: async (path: string) => disk.files.has(path),
  unlink: async (path: string) => {
    if (!disk.files.delete(path)) {
      throw new Error('ENOENT');
    }
  },
};
