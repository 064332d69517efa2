import { type Guide, LONG_NAME } from "@/tests/tour/guide";

export async function photoLeg({ app, look, dialog }: Guide) {
	await app.row(LONG_NAME).click();
	await dialog("Add photo");
	await app.tap("Add photo");
	await app.tap("Take a photo");
	await look("Photo camera");
	await app.tap("Back");
	await app.tap("Add photo");
	await app.pickFile("Choose a picture", "assets/icon.png");
	await app.tap("Photo 1");
	await look("Photo viewer");
	await dialog("Edit caption");
	await dialog("Delete photo");
	await app.tap("Back");
}
