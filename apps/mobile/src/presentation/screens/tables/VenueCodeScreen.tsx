import type { ReactElement } from "react";
import { Share } from "react-native";
import { useCurrentVenue } from "@/application/session";
import { ScreenHeader } from "@/presentation/components";
import { CodeExporter } from "./CodeExporter";

export function VenueCodeScreen(): ReactElement {
  const { name, url } = useCurrentVenue();
  return (
    <CodeExporter fileTitle={`QR code ${name}`} codes={[{ label: "", url, menuId: null }]}>
      <ScreenHeader
        title="Venue code"
        actions={[
          {
            label: "Share link",
            icon: "link-outline",
            onPress: () => Share.share({ message: url }),
          },
        ]}
      />
    </CodeExporter>
  );
}
