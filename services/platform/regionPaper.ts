import { getLocales } from "expo-localization";
import { type Paper, paperIn } from "@/domain/label/paper";

export const regionPaper = (): Paper => paperIn(getLocales()[0].regionCode);
