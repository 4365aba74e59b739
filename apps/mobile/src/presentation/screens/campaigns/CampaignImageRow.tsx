import type { ReactElement } from "react";
import type { ImageChange } from "@/application/uploads";
import { ChevronRow, Thumbnail } from "@/presentation/components";
import { useDisclosure } from "@/presentation/hooks";
import { ImageActionSheet } from "@/presentation/screens/images/ImageActionSheet";

interface CampaignImageRowProps {
  uri: string | null;
  onChange: (change: ImageChange) => void;
}

export function CampaignImageRow({ uri, onChange }: CampaignImageRowProps): ReactElement {
  const sheet = useDisclosure();
  return (
    <>
      <ChevronRow
        title="Image"
        value={uri === null ? "None" : undefined}
        trailing={uri !== null && <Thumbnail uri={uri} size={56} />}
        onPress={sheet.open}
      />
      <ImageActionSheet
        title="Banner image"
        hint="It shows beside the title, so leave out any words"
        format="jpeg"
        hasImage={uri !== null}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onChange={onChange}
      />
    </>
  );
}
