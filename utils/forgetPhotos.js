import { Image } from "expo-image";

/** Drops the photos that the phone has cached. Those still wanted are fetched again. */
export const forgetPhotos = () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
