import sharp from 'sharp';

// No operation is repeated on the same image, so the cache of libvips would only keep their buffers in memory.
sharp.cache(false);

export { sharp };
