export { shareFile as saveToGallery } from "@/services/platform/share";
