export const canShareLinks = "share" in navigator;

export const shareLink = (url) =>
  navigator.share({ url }).catch((error) => {
    // Closing the browser's share sheet is reported as an error.
    if (error.name !== "AbortError") throw error;
  });
