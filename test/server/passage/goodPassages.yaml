# The last answer of each passage is a paraphrase, and many wrong choices are words of the passage.
- lang: en
  level: A1
  body: Mia lives in a small house near the sea. She has a brown dog. His name is Toby. Every morning, Mia and Toby walk to the beach. Toby likes the water, but Mia thinks it is too cold. After the walk, Mia eats bread and drinks milk. Then she goes to school by bus. Her brother Sam goes by bike. In the afternoon, Mia helps her father in the garden. They have red flowers and a big apple tree. At night, Mia reads a book. Toby sleeps under her bed.
  questions:
    - How does Mia go to school? | By bus | By bike | By train | On foot
    - Where does Toby sleep? | Under the bed | In the garden | On the beach | In the kitchen
    - Why does Mia not swim? | The sea is not warm | She has no time | She is ill | The beach is closed
- lang: en
  level: C1
  body: When the council announced that the Victorian baths would be demolished, few expected any resistance. The building had stood derelict for a decade, and the cost of restoring it was widely deemed prohibitive. Yet within a fortnight, Dr. Okafor, a retired surgeon, had gathered four thousand signatures. Her argument was not sentimental but economic; comparable restorations, she maintained, had revived entire neighbourhoods. The developers, who had planned a car park, dismissed her figures as wishful thinking. Nevertheless, an independent audit largely vindicated her, and the council grudgingly relented. The baths reopened last spring as a concert hall, whose tiled interior lends it remarkable acoustics.
  questions:
    - What did the baths reopen as? | A concert hall | A car park | A hospital | A museum
    - Who dismissed her figures? | The developers | The council | The auditors | Her neighbours
    - What did the audit find? | She was mostly right | The cost was prohibitive | The signatures were forged | The roof was unsafe
- lang: es
  level: A2
  body: El sábado pasado, Lucía fue al mercado con su abuelo. Salieron de casa a las nueve porque querían comprar fruta fresca. Primero compraron naranjas y un melón muy grande. Después, el abuelo encontró a un viejo amigo y hablaron durante media hora. Lucía se aburrió y fue a mirar las flores. Allí compró rosas amarillas para su madre. Cuando volvían a casa, empezó a llover y no tenían paraguas. Entraron en una cafetería y tomaron chocolate caliente. Llegaron tarde para comer, pero la madre de Lucía sonrió al ver las rosas.
  questions:
    - ¿Con quién fue Lucía al mercado? | Con su abuelo | Con su madre | Con un amigo | Con su hermana
    - ¿Qué tomaron en la cafetería? | Chocolate caliente | Zumo de naranja | Café con leche | Té frío
    - ¿Por qué entraron en una cafetería? | Hacía mal tiempo | Tenían hambre | Buscaban un baño | Estaban perdidos
- lang: es
  level: B2
  body: Tras quince años trabajando en un banco de Madrid, Andrés decidió mudarse al pueblo donde había nacido su padre. Sus compañeros le advirtieron que se arrepentiría, pero él ya se había dado cuenta de que la ciudad lo agotaba. Con sus ahorros restauró un molino abandonado y lo convirtió en una panadería. Al principio, los vecinos desconfiaban del recién llegado y apenas entraban. Todo cambió durante una nevada que dejó la carretera cortada, cuando Andrés repartió pan gratis de puerta en puerta. Hoy gana la mitad que antes, aunque asegura que no volvería a su antigua oficina por nada del mundo.
  questions:
    - ¿En qué convirtió el molino? | En una panadería | En un banco | En una oficina | En un hotel
    - ¿Quiénes le advirtieron que se arrepentiría? | Sus compañeros | Sus vecinos | Sus padres | Sus clientes
    - ¿Cómo es hoy su situación? | Cobra menos pero está satisfecho | Gana más que antes | Echa de menos Madrid | Piensa cerrar el negocio
- lang: fr
  level: B1
  body: L’été dernier, Camille a décidé de traverser la Bretagne à vélo. Elle est partie de Rennes avec une tente et très peu d’argent. Le troisième jour, sa roue s’est cassée en pleine campagne. Un agriculteur l’a emmenée jusqu’au village dans son camion. Comme le magasin était fermé, elle a dû attendre le lundi. Pendant le week-end, elle a aidé la famille à ramasser des pommes et a appris à faire des crêpes. Elle est arrivée à Brest avec deux jours de retard. Pourtant, quand on lui demande son meilleur souvenir, elle parle toujours de cette panne.
  questions:
    - De quelle ville Camille est-elle partie ? | De Rennes | De Brest | De Nantes | De Paris
    - Qu’a-t-elle appris à faire ? | Des crêpes | Du vélo | Du cidre | Du fromage
    - Pourquoi a-t-elle dû attendre le lundi ? | La boutique n’ouvrait pas | Elle était malade | Il pleuvait trop | Elle avait perdu sa tente
- lang: de
  level: A2
  body: Jonas wohnt seit einem Monat in Leipzig. Seine neue Wohnung ist klein, aber sie hat einen schönen Balkon. Am Anfang kannte er niemanden in der Stadt. Deshalb hat er am Sonntag einen Kuchen gebacken und bei seinen Nachbarn geklingelt. Frau Weber aus dem ersten Stock hat sich sehr gefreut. Sie hat Kaffee gekocht und viel über das Viertel erzählt. Ihr Sohn spielt jeden Mittwoch Fußball im Park. Jetzt spielt Jonas auch mit. Nach dem Training essen alle zusammen Pizza. Jonas fühlt sich nicht mehr allein.
  questions:
    - Was hat Jonas gebacken? | Einen Kuchen | Eine Pizza | Ein Brot | Kekse
    - Wann spielt der Sohn Fußball? | Am Mittwoch | Am Sonntag | Am Montag | Am Freitag
    - Warum hat Jonas bei den Nachbarn geklingelt? | Er wollte Leute treffen | Er brauchte Kaffee | Die Musik war laut | Er suchte seinen Schlüssel
- lang: it
  level: B1
  body: Giulia lavora in una libreria nel centro di Bologna. Un pomeriggio, mentre sistemava alcuni libri usati, ha trovato una lettera dentro un vecchio romanzo. Era stata scritta cinquant’anni prima da un marinaio e non era mai stata spedita. Sulla busta c’era un indirizzo di Genova. Giulia ci ha pensato per una settimana, poi ha preso il treno. Le ha aperto la porta una signora anziana, che ha riconosciuto subito la scrittura del fratello. La signora ha pianto e l’ha abbracciata. Da quel giorno le due donne si telefonano ogni domenica.
  questions:
    - Dove lavora Giulia? | In una libreria | Su un treno | In una scuola | Alla posta
    - Di quale città era l’indirizzo sulla busta? | Genova | Bologna | Napoli | Torino
    - Come ha reagito la signora? | Si è commossa | Si è arrabbiata | Ha chiuso la porta | Ha chiamato la polizia
- lang: pt
  level: A1
  body: Meu nome é Pedro e eu moro no Recife. Eu tenho vinte anos e sou estudante. Minha família não é grande. Minha mãe é médica e meu pai é cozinheiro. Eu tenho uma irmã pequena. Ela gosta de desenhar gatos. De manhã, eu tomo café e vou para a universidade de ônibus. À tarde, eu trabalho em uma loja de sapatos. No sábado, nós vamos à praia. Meu pai faz peixe com arroz para o almoço. No domingo, eu fico em casa e durmo muito.
  questions:
    - O que a irmã gosta de desenhar? | Gatos | Peixes | Sapatos | Flores
    - Quando eles vão à praia? | No sábado | No domingo | Na sexta | Na segunda
    - O que Pedro faz no domingo? | Ele descansa | Ele trabalha | Ele viaja | Ele joga bola
- lang: nl
  level: B1
  body: Sanne reist elke dag met de trein naar haar werk in Utrecht. Op een dinsdag liet ze haar tas in de trein liggen. Daarin zaten haar sleutels en het dagboek van haar oma. Ze belde meteen de klantenservice, maar niemand had iets gevonden. Die nacht sliep ze bij een vriendin. Drie dagen later stond er een student voor de deur met de tas in zijn hand. Hij had haar adres op een oude envelop gezien. Sanne wilde hem geld geven, maar dat weigerde hij. Daarom nodigde ze hem uit voor het avondeten.
  questions:
    - Bij wie sliep Sanne die nacht? | Bij een vriendin | Bij haar oma | Bij een student | Bij haar broer
    - Waar had de student haar adres gezien? | Op een envelop | In het dagboek | Op internet | Op de sleutels
    - Wat gebeurde er op dinsdag? | Ze vergat haar bagage | Ze miste de bus | Ze werd ziek | Ze kreeg geld
- lang: pl
  level: B2
  body: Kiedy w miasteczku zamknięto ostatnie kino, Marta postanowiła działać. Pożyczyła projektor ze szkoły, a ekran uszyła ze starych prześcieradeł. Pierwszy pokaz odbył się w stodole jej wujka i przyszło na niego zaledwie siedem osób. Marta nie zamierzała się jednak poddawać. Zaczęła pytać mieszkańców, jakie filmy pamiętają z młodości, i właśnie te tytuły włączyła do programu. Po kilku miesiącach brakowało już wolnych krzeseł, a widzowie przyjeżdżali nawet z sąsiednich wsi. Burmistrz, który początkowo wyśmiewał cały pomysł, zaproponował jej salę w bibliotece. Marta grzecznie odmówiła, ponieważ uważała, że zapach siana stał się częścią każdego seansu.
  questions:
    - Skąd Marta pożyczyła projektor? | Ze szkoły | Z biblioteki | Z kina | Z urzędu
    - Kto wyśmiewał pomysł? | Burmistrz | Wujek | Widzowie | Nauczyciel
    - Co stało się po kilku miesiącach? | Przychodziły tłumy | Projektor się zepsuł | Marta wyjechała | Stodoła spłonęła
- lang: tr
  level: A2
  body: Elif geçen hafta ailesiyle birlikte İzmir’e gitti. Sabah erkenden yola çıktılar ve öğlen otele vardılar. Otel denize çok yakındı. İlk gün hava çok sıcaktı, bu yüzden hep birlikte yüzdüler. Akşam küçük bir lokantada balık yediler. İkinci gün eski çarşıyı gezdiler. Elif arkadaşı için mavi bir çanta aldı. Babası ise kendine bir şapka aldı. Son gün Elif telefonunu bulamadı ve çok üzüldü. Herkes odayı uzun süre aradı. Sonunda kardeşi telefonu yatağın altında buldu. Elif ona teşekkür etti ve büyük bir dondurma ısmarladı. Eve dönerken arabada herkes şarkı söyledi.
  questions:
    - Elif arkadaşı için ne aldı? | Çanta | Şapka | Dondurma | Kitap
    - Lokantada ne yediler? | Balık | Köfte | Çorba | Dondurma
    - Elif neden üzüldü? | Bir eşyası kayboldu | Hava soğuktu | Hasta oldu | Otel kirliydi
- lang: id
  level: A2
  body: Setiap hari Minggu, Budi pergi ke rumah neneknya di desa. Dia naik kereta selama satu jam dari kota. Nenek mempunyai kebun yang luas dengan banyak pohon mangga. Pada pagi hari, Budi memberi makan ayam dan menyiram sayuran. Setelah itu, mereka memasak nasi goreng bersama di dapur. Pada sore hari, Budi bermain layang-layang dengan anak-anak tetangga di dekat sungai. Sebelum pulang, dia selalu mendapat sekantong buah dari nenek. Budi ingin tinggal di desa karena udaranya bersih dan tidak ada banyak mobil di jalan.
  questions:
    - Budi naik apa dari kota? | Kereta | Mobil | Sepeda | Kapal
    - Apa yang mereka masak di dapur? | Nasi goreng | Ayam bakar | Sup sayuran | Mi rebus
    - Mengapa Budi ingin tinggal di desa? | Polusinya sedikit | Sekolahnya bagus | Rumahnya murah | Tokonya lengkap
- lang: ru
  level: B1
  body: Прошлой зимой Олег впервые поехал на Байкал. Он давно мечтал сфотографировать прозрачный лёд, о котором читал в журнале. Дорога на поезде заняла три дня. В вагоне он познакомился с пожилым учителем, который вырос на берегу озера. Учитель посоветовал ему выходить на лёд рано утром, когда там ещё нет туристов. Олег так и сделал, но из-за сильного мороза камера перестала работать. Сначала он расстроился, а потом просто сел и стал смотреть на восход. Домой он привёз только копчёную рыбу для сестры. Теперь Олег говорит, что лучшие картины остаются в памяти.
  questions:
    - С кем Олег познакомился в вагоне? | С учителем | С туристом | С врачом | С рыбаком
    - Что он привёз домой? | Рыбу | Журнал | Картину | Камень
    - Почему камера перестала работать? | Было очень холодно | Она упала в озеро | Её сломал учитель | Она была старая
- lang: el
  level: A2
  body: Η Ελένη μένει στην Αθήνα, αλλά κάθε καλοκαίρι πηγαίνει στη Νάξο. Εκεί ο θείος της έχει μια μικρή ταβέρνα δίπλα στο λιμάνι. Το πρωί η Ελένη κολυμπάει με τις φίλες της. Το μεσημέρι βοηθάει στην κουζίνα και φτιάχνει σαλάτες. Της αρέσει να μιλάει με τους τουρίστες, γιατί έτσι μαθαίνει αγγλικά. Το βράδυ ο θείος παίζει κιθάρα και όλοι τραγουδούν. Φέτος η Ελένη μάζεψε αρκετά χρήματα και αγόρασε ένα κόκκινο ποδήλατο. Όταν έρχεται ο Σεπτέμβριος, δεν θέλει ποτέ να φύγει από το νησί.
  questions:
    - Τι αγόρασε φέτος η Ελένη; | Ένα ποδήλατο | Μια κιθάρα | Μια βάρκα | Ένα βιβλίο
    - Τι φτιάχνει στην κουζίνα; | Σαλάτες | Γλυκά | Ψωμί | Καφέ
    - Γιατί μιλάει με τους τουρίστες; | Για να εξασκεί μια ξένη γλώσσα | Για να κερδίζει χρήματα | Επειδή βαριέται | Επειδή δεν έχει φίλες
- lang: ar
  level: B1
  body: انتقلت سلمى إلى القاهرة في الخريف لتدرس الهندسة في الجامعة. في الأسبوع الأول ضاعت في الشوارع المزدحمة ووصلت متأخرة إلى المحاضرة. لاحظت زميلتها نور أنها حزينة، فدعتها إلى الغداء في مطعم صغير قرب النهر. بعد ذلك رسمت لها خريطة بسيطة وعلمتها كيف تركب المترو. صارت الفتاتان تدرسان معا في المكتبة كل مساء. وفي نهاية السنة حصلت سلمى على أعلى درجة في الصف. أرادت أن تشكر صديقتها، فأهدتها وشاحا صنعته جدتها في القرية. واليوم تساعد سلمى الطلاب الجدد لأنها لم تنس أيامها الأولى في المدينة.
  questions:
    - ماذا تدرس سلمى في الجامعة؟ | الهندسة | الطب | التاريخ | الرسم
    - أين تدرس الفتاتان كل مساء؟ | في المكتبة | في المطعم | في المترو | في القرية
    - لماذا وصلت متأخرة إلى المحاضرة؟ | لم تعرف الطريق | نامت طويلا | كانت مريضة | تعطل المترو
- lang: hi
  level: A2
  body: रवि जयपुर में अपने परिवार के साथ रहता है। पिछले रविवार उसकी बहन का जन्मदिन था। रवि सुबह जल्दी उठा और साइकिल से बाज़ार गया। उसने बहन के लिए एक किताब खरीदी। माँ ने घर पर खीर बनाई और पिता ने कमरे को फूलों से सजाया। शाम को बहुत सारे दोस्त आए। अचानक बिजली चली गई, इसलिए सब लोग छत पर चले गए। वहाँ उन्होंने मोमबत्तियाँ जलाईं और देर तक गाने गाए। बहन ने कहा कि यह उसका सबसे अच्छा जन्मदिन था।
  questions:
    - रवि ने बहन के लिए क्या खरीदा? | किताब | साइकिल | फूल | घड़ी
    - खीर किसने बनाई? | माँ ने | बहन ने | दादी ने | रवि ने
    - सब लोग छत पर क्यों गए? | अंधेरा हो गया था | बारिश देखनी थी | पतंग उड़ानी थी | खाना ऊपर था
- lang: zh
  level: B1
  body: 李明大学毕业以后，在上海的一家公司工作。他每天坐地铁上班，晚上常常加班到十点。去年春天，他突然生病了，在医院住了一个星期。医生告诉他，必须多运动，少熬夜。出院以后，他开始每天早上去公园跑步。在那里，他认识了一位七十岁的老人。老人教他打太极拳，还请他到家里喝茶。半年过去了，李明的身体越来越好，工作的时候也不觉得累了。上个月，他给父母买了两双运动鞋，希望他们也能养成锻炼的习惯。他常对朋友说，钱可以慢慢赚，健康却不能等。
  questions:
    - 李明给父母买了什么？ | 运动鞋 | 茶 | 手机 | 地铁票
    - 他每天早上去哪里跑步？ | 公园 | 医院 | 公司 | 大学
    - 李明现在认为什么最重要？ | 不生病 | 多赚钱 | 当经理 | 买房子
- lang: ja
  level: A2
  body: 先週の土曜日、ゆきさんは友達と京都へ行きました。朝早く電車に乗って、九時に着きました。最初に古いお寺を見て、写真をたくさん撮りました。昼は小さい店でうどんを食べました。午後は山に登る予定でしたが、雨が降ったので、美術館へ行きました。ゆきさんはお母さんにお茶を買いました。友達は弟にお菓子を買いました。帰りの電車で、二人はすぐに寝てしまいました。家に帰ってから、ゆきさんは家族に旅行の話をしました。来月は奈良へ行って、公園で鹿を見たいと思っています。
  questions:
    - 昼に何を食べましたか。 | うどん | お菓子 | すし | カレー
    - ゆきさんはお母さんに何を買いましたか。 | お茶 | お菓子 | 写真 | かさ
    - どうして山に登りませんでしたか。 | 天気が悪かったから | 足が痛かったから | 電車が遅れたから | お金がなかったから
- lang: ko
  level: B2
  body: 지수는 십 년 동안 다니던 은행을 그만두고 제주도에 작은 서점을 열었다. 가족들은 요즘 누가 종이책을 사느냐며 모두 반대했다. 실제로 처음 몇 달 동안은 하루에 손님이 두세 명밖에 오지 않았다. 고민하던 지수는 책마다 직접 쓴 편지를 넣어 팔기 시작했다. 어느 날 한 여행자가 그 편지를 사진으로 찍어 인터넷에 올렸다. 그 뒤로 전국에서 주문이 들어왔고 주말에는 가게 앞에 긴 줄이 생겼다. 가장 심하게 반대하던 아버지도 이제는 매달 내려와 포장을 도와준다. 지수는 수입은 줄었지만 아침에 눈을 뜨는 일이 즐거워졌다고 말한다. 내년에는 동네 아이들을 위한 글쓰기 교실도 열 계획이다.
  questions:
    - 누가 편지를 인터넷에 올렸습니까? | 여행자 | 아버지 | 아이들 | 기자
    - 내년에는 무엇을 열 계획입니까? | 글쓰기 교실 | 은행 | 사진 전시회 | 식당
    - 처음 몇 달 동안 서점은 어땠습니까? | 한산했다 | 긴 줄이 생겼다 | 공사 중이었다 | 시끄러웠다
- lang: th
  level: A2
  body: มะลิอาศัยอยู่ที่เชียงใหม่กับแม่และน้องชาย ทุกวันเสาร์เธอตื่นแต่เช้าและขี่จักรยานไปตลาด แม่ของเธอมีร้านขายผลไม้อยู่ใกล้ประตูตลาด มะลิช่วยแม่จัดมะม่วงและกล้วยใส่ตะกร้า ตอนเที่ยงเธอกินก๋วยเตี๋ยวกับน้องชายที่ร้านข้างวัด วันหนึ่งมีนักท่องเที่ยวลืมกระเป๋าไว้ที่ร้านของแม่ มะลิรีบวิ่งตามไปและคืนกระเป๋าให้เขาที่สถานีรถไฟ เขาดีใจมากและให้หนังสือภาษาอังกฤษแก่เธอหนึ่งเล่ม ตอนนี้มะลิอ่านหนังสือเล่มนั้นทุกคืนก่อนนอน เธออยากเดินทางไปต่างประเทศเมื่อโตขึ้น
  questions:
    - แม่ของมะลิขายอะไร | ผลไม้ | หนังสือ | กระเป๋า | ดอกไม้
    - ตอนเที่ยงมะลิกินอะไร | ก๋วยเตี๋ยว | มะม่วง | ข้าวผัด | ขนมปัง
    - ทำไมนักท่องเที่ยวดีใจ | ได้ของที่หายกลับมา | อากาศเย็นสบาย | ผลไม้ราคาถูก | เจอเพื่อนเก่า
