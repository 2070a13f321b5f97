import { Share } from "react-native";

export const canShareLinks = true;

export const shareLink = (url) => Share.share({ message: url });
