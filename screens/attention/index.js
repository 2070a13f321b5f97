import NeedsAttentionScreen from "./NeedsAttentionScreen.js";

export const attentionScreens = { NeedsAttention: NeedsAttentionScreen };
