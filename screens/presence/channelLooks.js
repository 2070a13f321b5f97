export const CHANNEL_LOOKS = {
  marketplace: { icon: "storefront-outline", title: "Marketplace", use: "You are always listed here." },
  search: {
    icon: "search-outline",
    title: "Search",
    use: "Paste it as the booking link of your search and map listings.",
  },
  social: {
    icon: "share-social-outline",
    title: "Social",
    use: "Paste it in your bio, or behind your page's Book button.",
  },
  web: { icon: "globe-outline", title: "Your website", use: "Link a button on your own site to it." },
};
