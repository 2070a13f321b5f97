import { LeagueSpartan_700Bold } from "@expo-google-fonts/league-spartan/700Bold";
import { Poppins_400Regular } from "@expo-google-fonts/poppins/400Regular";
import { Poppins_500Medium } from "@expo-google-fonts/poppins/500Medium";
import { Poppins_600SemiBold } from "@expo-google-fonts/poppins/600SemiBold";

export const fontFiles = { LeagueSpartan_700Bold, Poppins_400Regular, Poppins_500Medium, Poppins_600SemiBold };

export const fonts = {
  heading: "LeagueSpartan_700Bold",
  regular: "Poppins_400Regular",
  medium: "Poppins_500Medium",
  semibold: "Poppins_600SemiBold",
};

const face = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const type = {
  display: face(fonts.heading, 34, 38),
  title: face(fonts.heading, 22, 26),
  heading: face(fonts.heading, 20, 24),
  hero: face(fonts.semibold, 40, 52),
  amount: face(fonts.semibold, 26, 34),
  rowTitle: face(fonts.semibold, 15, 22),
  body: face(fonts.regular, 14, 21),
  label: face(fonts.semibold, 14, 21),
  caption: face(fonts.regular, 12, 18),
  captionStrong: face(fonts.semibold, 12, 18),
};
