import {
  CARD_CAPTIONS,
  formatShortUrl,
  getCardColors,
  getFontScale,
  type CodeCard,
} from "@cloche/guest-menu/table-cards";
import { Image } from "expo-image";
import { useState, type ReactElement, type Ref } from "react";
import { StyleSheet, Text, View, type TextProps } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { useCurrentVenue } from "@/application/session";
import { useAppSelector } from "@/application/store/hooks";
import { selectCardDesign } from "@/application/tables";

const CODE_SIZE = 150;
/** Four modules of the smallest code that a URL gives, which has 25. */
const QUIET_ZONE_SIZE = (CODE_SIZE * 4) / 25;
const LABEL_FONT_SIZE = 24;
const VENUE_FONT_SIZE = 16;
const LOGO_HEIGHT = 40;

interface CodeCardViewProps {
  card: CodeCard;
  ref: Ref<View>;
}

/** The card is an image for print, so it ignores the phone's text size and theme. */
function CardText(props: TextProps): ReactElement {
  return <Text allowFontScaling={false} {...props} />;
}

function CardLogo({
  url,
  backgroundColor,
}: {
  url: string;
  backgroundColor: string;
}): ReactElement {
  const [width, setWidth] = useState(LOGO_HEIGHT);
  return (
    <Image
      source={url}
      contentFit="contain"
      onLoad={({ source }) => setWidth((LOGO_HEIGHT * source.width) / source.height)}
      // Otherwise `source` is the downscaled image, whose size changes with `width`.
      allowDownscaling={false}
      style={[styles.logo, { width, backgroundColor }]}
    />
  );
}

export function CodeCardView({ card, ref }: CodeCardViewProps): ReactElement {
  const venue = useCurrentVenue();
  const design = useAppSelector(selectCardDesign);
  const colors = getCardColors(design);
  const labelStyle = {
    color: colors.accent,
    fontSize: LABEL_FONT_SIZE * getFontScale("label", card.label),
  };
  const venueStyle = {
    color: colors.headerText,
    fontSize: VENUE_FONT_SIZE * getFontScale("venueName", venue.name),
  };
  return (
    // Android can capture only a view that is not flattened into its parent.
    <View
      ref={ref}
      collapsable={false}
      accessible
      role="img"
      aria-label={`QR code for ${card.url}`}
      style={[styles.paper, { backgroundColor: colors.paper }]}
    >
      <View style={[styles.frame, { borderColor: colors.accent }]}>
        <View style={[styles.header, { backgroundColor: colors.header }]}>
          {design.logoUrl ? <CardLogo url={design.logoUrl} backgroundColor={colors.paper} /> : null}
          <CardText style={[styles.venue, venueStyle]}>{venue.name}</CardText>
        </View>
        {card.label ? <CardText style={[styles.label, labelStyle]}>{card.label}</CardText> : null}
        <View style={styles.quietZone}>
          <QRCode
            value={card.url}
            size={CODE_SIZE}
            color={colors.ink}
            backgroundColor={colors.paper}
          />
        </View>
        <CardText style={[styles.caption, { color: colors.ink }]}>
          {CARD_CAPTIONS[venue.defaultLang]}
        </CardText>
        <CardText style={[styles.url, { color: colors.ink }]}>{formatShortUrl(card.url)}</CardText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { alignSelf: "center", width: 264, padding: 8 },
  frame: {
    alignItems: "center",
    paddingBottom: 14,
    borderWidth: 2,
    borderRadius: 10,
    overflow: "hidden",
  },
  header: {
    flexDirection: "row",
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    minHeight: 56,
    paddingHorizontal: 10,
  },
  logo: { maxWidth: 90, height: LOGO_HEIGHT, borderRadius: 4 },
  venue: { flexShrink: 1, fontWeight: "700", textAlign: "center" },
  label: { paddingTop: 14, paddingHorizontal: 10, fontWeight: "700", textAlign: "center" },
  quietZone: { padding: QUIET_ZONE_SIZE },
  caption: { paddingHorizontal: 10, fontSize: 14, fontWeight: "600", textAlign: "center" },
  url: { paddingTop: 2, paddingHorizontal: 10, fontSize: 11, textAlign: "center" },
});
