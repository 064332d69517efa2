require("./standIns");
require("./journey");
