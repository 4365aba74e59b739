import { type AnalyticsReport, LANGUAGE_NAMES, type ReportProduct } from "@cloche/domain";
import type { ReactElement } from "react";
import { ChevronRow } from "@/presentation/components";
import { useAppNavigation } from "@/presentation/navigation/useAppNavigation";
import { formatCount } from "@/presentation/text/count.text";
import { ListSection } from "./ListSection";
import { PeakHoursSection } from "./PeakHoursSection";
import { RankedRow } from "./RankedRow";
import { TrafficSection } from "./TrafficSection";

export function ReportSections({ report }: { report: AnalyticsReport }): ReactElement {
  const navigation = useAppNavigation();
  const { topProducts, noResultSearches, languages, totals } = report;

  function openProduct({ menuId, productId }: ReportProduct): void {
    navigation.navigate("MenuStack", { screen: "ProductForm", params: { menuId, productId } });
  }

  return (
    <>
      <TrafficSection report={report} />
      <ListSection
        title="Top dishes"
        advice="How many guests opened each."
        emptyMessage="No guest opened a dish."
      >
        {topProducts.map((product, index) => (
          <RankedRow
            key={product.productId}
            index={index}
            title={product.name}
            subtitle={
              product.modelViews > 0
                ? `${product.modelViews} in 3D · ${product.arViews} in AR`
                : undefined
            }
            count={product.itemViews}
            maxCount={topProducts[0]?.itemViews}
            onPress={() => openProduct(product)}
          />
        ))}
      </ListSection>
      <ListSection
        title="Searches with no result"
        advice="Add what guests ask for, or use their word in a description."
        emptyMessage="No search came up empty."
      >
        {noResultSearches.map(({ query, count }, index) => (
          <RankedRow
            key={query}
            index={index}
            title={query}
            count={count}
            maxCount={noResultSearches[0]?.count}
          />
        ))}
      </ListSection>
      <PeakHoursSection peakHours={report.peakHours} />
      <ListSection
        title="Languages"
        advice="Translate your menu into these first."
        emptyMessage="No views to count."
      >
        {languages.map(({ lang, count }, index) => (
          <RankedRow
            key={lang}
            index={index}
            title={LANGUAGE_NAMES[lang].english}
            subtitle={`${Math.round((100 * count) / totals.views)}% of views`}
            count={count}
            maxCount={languages[0]?.count}
          />
        ))}
      </ListSection>
      <ListSection
        title="Dishes that nobody opens"
        advice={`${formatCount(report.unopenedProductCount, "dish", "dishes")} in this period. A photo or a higher place on the menu helps.`}
        emptyMessage="Every dish was opened."
      >
        {report.unopenedProducts.map((product) => (
          <ChevronRow
            key={product.productId}
            title={product.name}
            onPress={() => openProduct(product)}
          />
        ))}
      </ListSection>
    </>
  );
}
