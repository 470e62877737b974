/** The local MediaStore: keeps each file in `files` under its record's key field. */
export function createLocalMediaStore(files) {
  const getPath = ({ field, id }) => `${field}/${id}`;
  return {
    put: (key, bytes) => files.writeBytes(getPath(key), bytes),
    evict: key => files.remove(getPath(key)),
    async get(key) {
      const bytes = await files.readBytes(getPath(key));
      if (!bytes) throw new Error(`No media is stored at ${getPath(key)}.`);
      return bytes;
    },
  };
}
