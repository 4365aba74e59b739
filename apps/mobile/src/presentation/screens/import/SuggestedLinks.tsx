import type { ReactElement } from "react";
import { View } from "react-native";
import { ChevronRow, SectionHeader } from "@/presentation/components";

interface SuggestedLinksProps {
  title: string;
  urls: string[];
  disabled: boolean;
  onPress: (url: string) => unknown;
}

function decodeUrl(url: string): string {
  try {
    return decodeURI(url);
  } catch {
    // Older sites percent-encode in a charset other than UTF-8.
    return url;
  }
}

/** Turns `example.com/wine-list.pdf` into `Wine list`. */
function getLinkTitle(address: string): string {
  const [path = ""] = address.split("?");
  const [host = "", ...segments] = path
    .split("/")
    .filter((segment) => segment && !segment.startsWith("index."));
  const words = segments
    .at(-1)
    ?.replace(/\.\w+$/, "")
    .replace(/[-_+]/g, " ");
  return words ? words.charAt(0).toUpperCase() + words.slice(1) : host;
}

export function SuggestedLinks({
  title,
  urls,
  disabled,
  onPress,
}: SuggestedLinksProps): ReactElement | null {
  if (urls.length === 0) return null;
  return (
    <View>
      <SectionHeader title={title} />
      {urls.map((url) => {
        const address = decodeUrl(url).replace(/^https?:\/\/(www\.)?/, "");
        return (
          <ChevronRow
            key={url}
            icon={/\.pdf($|\?)/i.test(url) ? "document-text-outline" : "link-outline"}
            title={getLinkTitle(address)}
            subtitle={address}
            disabled={disabled}
            onPress={() => onPress(url)}
          />
        );
      })}
    </View>
  );
}
