import { toast } from "sonner-native";

// A page cannot open the browser's settings.
export const openSettings = async () => toast.info("Allow it in the site settings, beside the browser's address bar.");
