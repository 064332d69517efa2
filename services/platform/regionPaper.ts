import { getLocales } from "expo-localization";
import { type Paper, paperIn } from "@/domain/paper";

export const regionPaper = (): Paper => paperIn(getLocales()[0].regionCode);
