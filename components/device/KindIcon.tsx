import { memo } from "react";
import { Icon } from "@/components/ui/Icon";
import { KIND_LOOKS } from "@/constants/looks";
import type { Kind } from "@/domain/device/kinds";

type KindIconProps = { kind: Kind };

export const KindIcon = memo(function KindIcon({ kind }: KindIconProps) {
	return <Icon of={KIND_LOOKS[kind].icon} color={KIND_LOOKS[kind].color} />;
});
