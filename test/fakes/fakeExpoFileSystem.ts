/** Maps the URI of each existing file to its text. */
export const fileContents = new Map();

/** An in-memory stand-in for the members of expo-file-system's `File` that the app calls. */
export class File {
  constructor(uri) {
    this.uri = uri;
  }

  write(text) {
    fileContents.set(this.uri, text);
  }

  async bytes() {
    if (!fileContents.has(this.uri)) throw new Error(`uri=${this.uri} is not readable`);
    return new TextEncoder().encode(fileContents.get(this.uri));
  }
}

/** An in-memory stand-in for the members of expo-file-system's `Directory` that the app calls. */
export class Directory {
  constructor(parentDirectory, ...segments) {
    this.uri = `${parentDirectory.uri}${segments.join('/')}/`;
    this.exists = false;
  }

  create() {
    this.exists = true;
  }

  createFile(name) {
    if (!this.exists) throw new Error(`uri=${this.uri} does not exist`);
    return new File(this.uri + encodeURIComponent(name));
  }
}

export const Paths = { cache: { uri: 'file:///cache/' } };
