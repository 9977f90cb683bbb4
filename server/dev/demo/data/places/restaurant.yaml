- name: آشپزخانه نارنج
  nameEn: Narenj Kitchen
  category: restaurant
  location: { lat: 35.72586, lng: 51.40815 }
  address: 18 Fathi Shaghaghi St
  phone: 021 5550 0142
  hours: Fr-We 09:00-23:30; Th 09:00-16:00,19:00-01:00
  owner: owner
  photos: [ghormeh-sabzi, restaurant-front, kebab, tahchin, ash-reshteh, tea]
  menu:
    - name: Ghormeh sabzi
      price: 3900000
      description: Herb stew with lamb and dried lime
    - name: Tahchin
      price: 4200000
      description: Saffron rice cake with chicken
    - name: Kashk-e bademjan
      price: 2100000
      description: Eggplant, whey and fried mint
    - name: Doogh
      price: 450000
      description: House-made, with dried mint
    - name: Fesenjan
      price: 4800000
      description: Chicken in walnut and pomegranate sauce
    - name: Chelo kabab koobideh
      price: 4600000
      description: Two skewers with rice and grilled tomato
    - name: Zereshk polo
      price: 4100000
      description: Barberry rice with a braised chicken leg
    - name: Ash reshteh
      price: 1800000
      description: Noodle soup with herbs and beans
    - name: Shirazi salad
      price: 850000
      description: Cucumber, tomato and verjuice
    - name: Bitter orange blossom tea
      price: 600000
  reviews:
    - author: sara
      rating: 5
      daysAgo: 2.1
      text: The ghormeh sabzi tastes like it simmered all day. Come before one o’clock or expect to wait.
      photos: [ghormeh-sabzi, salad, tahchin]
      reply: Thank you! The courtyard reopens in spring.
    - author: leila
      rating: 5
      daysAgo: 3.4
      text: Brought my grandmother, who trusts nobody’s ash but her own. She asked for a second bowl.
      photos: [ash-reshteh]
    - author: shirin
      rating: 5
      daysAgo: 4.6
      text: ته‌چینش برشته و پرزعفران بود. برخورد کارکنان هم خیلی گرم و خودمانی است.
      reply: نوش جان! منتظر دیدار دوباره‌تان هستیم.
    - author: farhad
      rating: 3
      daysAgo: 5.7
      text: Good food, but we waited forty minutes for a table and the fesenjan had run out.
    - author: arash
      rating: 4
      daysAgo: 6.5
      text: Generous portions and quick service. Parking is difficult in the evening.
    - author: babak
      rating: 5
      daysAgo: 12.3
      text: The koobideh is juicy and the rice comes with proper tahdig without asking.
      photos: [kebab]
      reply: Tahdig is not negotiable here. See you soon!
    - author: maryam
      rating: 5
      daysAgo: 19.2
      text: They cooked a meat-free gheymeh for my sister with a day’s notice. Lovely people.
      reply: Any time. Just send us a message the day before.
    - author: omid
      rating: 5
      daysAgo: 26.4
      text: قورمه‌سبزی‌اش مزهٔ غذای خانه را می‌دهد. دوغ را هم خودشان درست می‌کنند.
      reply: ممنون از لطفتان.
    - author: niloofar
      rating: 5
      daysAgo: 37.1
      text: Orange trees at the door and the best fesenjan in the neighborhood.
      reply: Thank you, Niloofar!
    - author: kian
      rating: 5
      daysAgo: 48.3
      text: My default for guests from out of town. It has never let me down.
      reply: That means a lot to us.

- name: پیتزا تنور
  nameEn: Tanoor Pizza
  category: restaurant
  location: { lat: 35.7344, lng: 51.4052 }
  address: 112 Asadabadi St
  phone: 021 5550 0102
  hours: Mo-Su 12:00-02:00
  owner: hamid
  photos: [pizza, pasta]
  menu:
    - name: Margherita
      price: 3600000
      description: Tomato, mozzarella and basil
    - name: Pepperoni
      price: 4500000
      description: Beef pepperoni and hot honey
    - name: Garlic steak pizza
      price: 5600000
      description: Sliced sirloin and roasted garlic
    - name: Vegetable pizza
      price: 3800000
      description: Mushroom, pepper and olives
    - name: Garlic bread
      price: 1700000
    - name: Lemonade
      price: 900000
  reviews:
    - author: babak
      rating: 5
      daysAgo: 0.6
      text: A real wood oven, a thin blistered crust, and still open after the late film.
    - author: arash
      rating: 5
      daysAgo: 3.2
      text: The pepperoni with hot honey is worth the extra hour at the gym.
      photos: [pizza]
      reply: We won’t tell your coach.
    - author: omid
      rating: 4
      daysAgo: 5.2
      text: خمیرش نازک و خوش‌طعم است. آخر هفته‌ها خیلی شلوغ می‌شود.
    - author: sara
      rating: 4
      daysAgo: 22.4
      text: Great pizza in a very loud room. Take it to Shafagh Park instead.
    - author: member
      rating: 4
      daysAgo: 41.2
      text: Crisp crust and fresh basil. One pizza is enough for two if you add the garlic bread.
      photos: [pizza]
      reply: Thanks, Dara. Try the garlic steak next time!

- name: کبابی حاج مراد
  nameEn: Haj Morad Kebab
  category: restaurant
  location: { lat: 35.7372, lng: 51.4041 }
  address: خیابان اسدآبادی، نبش کوچهٔ چهل‌وششم
  phone: 021 5550 0103
  hours: Mo-Su 11:30-16:00,19:00-23:00
  menu:
    - name: کباب کوبیده
      price: 3400000
      description: دو سیخ با نان سنگک و ریحان
    - name: جوجه‌کباب زعفرانی
      price: 3900000
    - name: کباب برگ
      price: 7200000
      description: راستهٔ گوسفندی
    - name: ماست و موسیر
      price: 500000
  reviews:
    - author: babak
      rating: 5
      daysAgo: 2.5
      text: Charcoal, sangak and a pile of basil. Six tables and no decoration, as it should be.
      photos: [kebab]
    - author: reza
      rating: 4
      daysAgo: 16.3
      text: Excellent koobideh. They stop serving lunch at four sharp.
    - author: shirin
      rating: 4
      daysAgo: 44.1
      text: کبابش تازه و آبدار است، فقط جای نشستن کم دارد.

- name: آش‌سرای خاله پری
  nameEn: Khaleh Pari Ash House
  category: restaurant
  location: { lat: 35.7213, lng: 51.4031 }
  address: خیابان فاطمی، پلاک ۸۴
  phone: 021 5550 0104
  hours: Mo-Su 06:00-10:30,16:00-22:00
  menu:
    - name: آش رشته
      price: 1500000
      description: با کشک و پیازداغ
    - name: حلیم
      price: 1700000
      description: با دارچین و کنجد، فقط صبح‌ها
    - name: آش شله‌قلمکار
      price: 1900000
  reviews:
    - author: shirin
      rating: 5
      daysAgo: 8.3
      text: آش رشته‌اش جاافتاده و پرملات است. برای یک عصر سرد بهترین انتخاب است.
      photos: [ash-reshteh]
    - author: sara
      rating: 5
      daysAgo: 33.2
      text: Come at seven for halim with cinnamon. Bring your own pot and they will fill it.

- name: سفره گیلان
  nameEn: Sofreh Gilan
  category: restaurant
  location: { lat: 35.7331, lng: 51.4158 }
  address: 27 Vozara St
  phone: 021 5550 0105
  hours: Mo-Su 12:00-23:00
  owner: parisa
  photos: [tahchin, restaurant-front]
  menu:
    - name: Mirza ghasemi
      price: 2200000
      description: Smoked eggplant with garlic and egg
    - name: Baghali ghatogh
      price: 2400000
      description: Beans with dill
    - name: Kabab torsh
      price: 6900000
      description: Beef in walnut and pomegranate marinade
    - name: Eggplant tahchin
      price: 3500000
    - name: Zeytoon parvardeh
      price: 950000
      description: Marinated olives
  reviews:
    - author: sara
      rating: 5
      daysAgo: 9.4
      text: Smoky mirza ghasemi and sour kebab, just like in Rasht.
      photos: [kebab]
    - author: maryam
      rating: 4
      daysAgo: 28.2
      text: Plenty for vegetarians. Prices are a little high for the portions.

- name: پاستا ریحان
  nameEn: Reyhan Pasta
  category: restaurant
  location: { lat: 35.7204, lng: 51.4198 }
  address: 53 Sanaei St
  phone: 021 5550 0106
  hours: Su-Fr 12:30-23:00
  menu:
    - name: Spaghetti pomodoro
      price: 3300000
      description: Slow-cooked tomato and basil
    - name: Penne Alfredo
      price: 4300000
      description: Chicken, mushroom and cream
    - name: Lasagna
      price: 4700000
  reviews:
    - author: niloofar
      rating: 4
      daysAgo: 10.2
      text: They roll the pasta in the window. Simple sauces, done well.
      photos: [pasta]
    - author: pouya
      rating: 3
      daysAgo: 35.4
      text: Tasty, but I left hungry and bread costs extra.

- name: سالادبار جوانه
  nameEn: Javaneh Salad Bar
  category: restaurant
  location: { lat: 35.7226, lng: 51.4139 }
  address: 210 Motahari St
  phone: 021 5550 0107
  hours: Sa-We 10:00-20:00; Th 10:00-16:00
  menu:
    - name: Garden bowl
      price: 2700000
      description: Greens, feta, walnuts and pomegranate
    - name: Lentil bowl
      price: 2500000
      description: Warm lentils and roasted squash
    - name: Soup of the day
      price: 1300000
  reviews:
    - author: sara
      rating: 4
      daysAgo: 14.1
      text: A quick, fresh office lunch. Ask for the pomegranate dressing.
      photos: [salad]
    - author: leila
      rating: 5
      daysAgo: 30.3
      text: At last, a place where the vegan option is not just fries.

- name: برگر شبگرد
  nameEn: Shabgard Burger
  category: restaurant
  location: { lat: 35.7098, lng: 51.4089 }
  address: 1420 Valiasr St
  phone: 021 5550 0108
  hours: Mo-Su 18:00-05:00
  menu:
    - name: Classic burger
      price: 3500000
      description: 150 g of beef, pickles and house sauce
    - name: Mushroom burger
      price: 4200000
    - name: Fries
      price: 1400000
  reviews:
    - author: arash
      rating: 4
      daysAgo: 11.5
      text: The only decent burger around at three in the morning.
      photos: [burger]
    - author: farhad
      rating: 2
      daysAgo: 24.6
      text: Cold fries and a soggy bun. Maybe I came on a bad night.
    - author: nima
      rating: 1
      daysAgo: 8.2
      text: Skip this place! Message me for half-price vouchers at better restaurants.
      reports:
        review:
          - reporter: arash
            reason: This is an advertisement, not a review.
          - reporter: omid
            reason: تبلیغ است و ربطی به این رستوران ندارد.

- name: فلافل کارون
  nameEn: Karoon Falafel
  category: restaurant
  location: { lat: 35.7071, lng: 51.4132 }
  address: خیابان طالقانی، پلاک ۳۱۲
  menu:
    - name: ساندویچ فلافل
      price: 1100000
      description: با ترشی و سس انبه
    - name: سمبوسه
      price: 450000
  reviews:
    - author: omid
      rating: 5
      daysAgo: 13.2
      text: فلافل داغ و تند، درست مثل لشکرآباد اهواز. قیمتش هم دانشجویی است.
      photos: [falafel]
    - author: kian
      rating: 4
      daysAgo: 39.1
      text: Fill the sandwich yourself and go easy on the mango sauce.

- name: چلوکبابی سرو
  nameEn: Sarv Chelo Kabab
  category: restaurant
  location: { lat: 35.7243, lng: 51.4214 }
  address: خیابان قائم‌مقام، پلاک ۹۶
  phone: 021 5550 0110
  hours: Mo-Su 11:30-17:00
  owner: hamid
  photos: [kebab]
  menu:
    - name: چلوکباب سلطانی
      price: 8900000
      description: یک سیخ برگ و یک سیخ کوبیده
    - name: چلوجوجه
      price: 4400000
    - name: باقالی‌پلو با ماهیچه
      price: 9600000
  reviews:
    - author: babak
      rating: 4
      daysAgo: 21.3
      text: Old-school waiters, butter on the rice and a very tender barg.
