import { joinAlternatives } from "./vocabulary";

/** Stems of common foods and drinks, by language. They tell a menu from other lists. */
export const FOOD_WORD = new RegExp(
  joinAlternatives(`
    chicken beef pork lamb fish shrimp prawn salmon tuna steak bacon \\bham\\b \\beggs?\\b chees \\brice
    noodle soup salad sauce fried fries grill roast bread cake pizz pasta burger sandwich taco curry
    sushi tomat potato onion garlic mushroom vegeta cream chocola vanill lemon coffee \\btea\\b latte\\b
    espresso cappuc americano mocha macchiato matcha juice \\bbeer \\bwine cola\\b vodka whisk \\bgin\\b
    \\brum\\b tequila mojito margarita martini negroni spritz prosecco sauvignon chardonnay merlot pinot
    lager \\bale\\b \\bipa\\b stout pilsner cider duck crab lobster oyster sausage waffle pancake \\bpie\\b
    shake smoothie toast bagel muffin donut brownie croissant omelet \\bwings\\b \\bribs\\b nugget

    mutton masala paneer tikka tandoor \\bnaan \\bdosa samosa bir[iy]+ani \\bdal\\b lassi\\b k[ae]ba[bp] shawarma
    falafel hummus gyros souvlaki tofu ramen udon sashimi tempura teriyaki gyoza dumpling kimchi mango

    mozzarella spaghetti margherita capricciosa calzone carbonara lasagn ravioli risotto gnocchi
    bruschett formaggi pomodor prosciutto fungh salami oliv pesce calamar tiramis gelato

    salat suppe käse fleisch schnitzel hähnchen kartoffel pommes kuchen kaffee bier wein braten wurst
    knödel so(?:ß|ss)e gemüse schinken döner

    poulet b[oœ]e?uf fromage jambon frites crème caf[eé] \\bvino?\\b canard saumon crêpe glace tarte
    champignon agneau poisson légume chèvre

    pollo queso carne arroz salsa patata cerveza cerdo pescado tortilla ensalada jam[oó]n gambas huevo
    camar[oóãõ] \\bsopa helado \\bjugo empanada burrito quesadilla enchilada nachos hamb[uú]rgue
    frango queijo molho batata peixe bacalhau picanha calabresa cerveja \\bchopp\\b \\bsuco

    soep slagroom wafel koffie \\bkip kaas saus friet broodje pannen?koek
    ky(?:ck|l)ling sås potatis fläsk \\bla(?:x|ks)\\b \\bbiff keitto juusto kastike
    kött räkor sallad soppa kjøtt reker poteter kød rejer kartofler smørrebrød peruna\b lohi\b salaatti

    kuřecí sýr omáčk poli?[eé]vk brambor hovězí vepřov pierogi zupa kurczak frytki ziemnia sałat
    csirke sajt leves burgony sült \\b(?:juha|supa)\\b [čcç]i?orb[aă] piletin pileć kobasic ćevap
    pljeskav odrezak \\briba\\b \\briblj lignj janjet teletin palačin pršut rižot
    kuraci bravčov zemiak halušk knedl wołow wieprz naleśnik marha sertés gulyás palacsint
    cașcaval pește\\b ceafă clătit ızgara balık pilav lahmacun ayran
    kr[ou]mpir \\bpui\\b cartofi brânz köfte tavuk peynir dürüm \\bpide\\b kahve çay

    ayam nasi goreng \\bikan \\bsate\\b bakso \\bkopi\\b \\bteh\\b adobo
    cơm phở trà sữa bánh bún lẩu gà bò \\bheo\\b tôm thịt sườn xào nướng chiên

    салат суп соус сыр кури пицц говя свин картоф кофе чай борщ пиле мяс рыб лосос кревет овощ ветчин
    бургер сэндвич шашлы блин торт молоч шоколад пиво коктейл смузи завтрак месо
    курк картопл вареник кава сирене кашкавал кюфте
    σαλάτα κοτόπουλο πατάτ τυρί χοιριν καφέ σουβλάκ μοσχάρ ψάρι
    पनीर चिकन दाल रोटी मसाला बिरयानी थाली चाय
    دجاج لحم سلطة شاورما عصير جبن برجر كباب کباب مرغ پیتزا سالاد סלט עוף גבינ פיצה קפה
    طاجين سمك مشوي قهوة شاي
    肉 鶏 鸡 雞 飯 饭 麺 麵 面 茶 酒 丼 焼 揚 魚 鱼 蝦 虾 湯 汤 炒 刺身 定食 咖啡
    サラダ ラーメン カレー コーヒー ビール チーズ チキン パスタ ケーキ うどん そば
    밥 찌개 고기 국수 볶 구이 갈비 김치 치킨 커피 라떼
    ไก่ หมู ข้าว กุ้ง ผัด ต้ม กาแฟ
  `),
  "i",
);
