- name: کافه پنجره
  nameEn: Cafe Panjereh
  category: cafe
  location: { lat: 35.72581, lng: 51.41011 }
  address: 7 Fathi Shaghaghi St
  phone: 021 5550 0111
  hours: Mo-Su 07:30-22:00
  owner: parisa
  photos: [latte, cafe-window, croissant]
  menu:
    - name: Flat white
      price: 1650000
    - name: Espresso
      price: 1100000
    - name: Latte
      price: 1700000
    - name: Carrot cake
      price: 1500000
      description: With walnuts, baked upstairs
    - name: Croissant
      price: 1200000
    - name: Persian breakfast
      price: 2600000
      description: Cheese, walnuts, herbs, eggs and sweet tea
  reviews:
    - author: sara
      rating: 5
      daysAgo: 0.08
      text: Best flat white on the street, and the carrot cake is baked upstairs.
      photos: [cake, cafe-window]
    - author: yasaman
      rating: 4
      daysAgo: 4.2
      text: The stained glass is beautiful in the morning. Only two tables have a socket.
      reply: We are adding more next month.
    - author: niloofar
      rating: 5
      daysAgo: 15.3
      text: I wrote half of my thesis at the corner table and nobody hurried me.
    - author: shirin
      rating: 5
      daysAgo: 23.1
      text: دنج و آرام است و قهوه‌اش همیشه یک کیفیت دارد.
    - author: reza
      rating: 4
      daysAgo: 40.2
      text: Good espresso, and they open early enough for my commute.

- name: کافه دوچرخه
  nameEn: Docharkheh Cafe
  category: cafe
  location: { lat: 35.73054, lng: 51.40432 }
  address: 40 Asadabadi St
  phone: 021 5550 0112
  hours: Mo-Su 08:00-23:00
  owner: saeed
  photos: [cafe-front, latte]
  menu:
    - name: Pour-over
      price: 1900000
      description: Ask for this week’s beans
    - name: Cappuccino
      price: 1600000
    - name: Omelette
      price: 1900000
      description: Tomato omelette with barbari bread
    - name: Sekanjabin
      price: 1100000
      description: Mint syrup with grated cucumber
    - name: Cheesecake
      price: 1700000
  reviews:
    - author: niloofar
      rating: 5
      daysAgo: 1.2
      text: Bicycle parking, a pump by the door and a big Friday breakfast.
      photos: [breakfast]
      reply: Ride safe, and see you on Friday!
    - author: pouya
      rating: 4
      daysAgo: 2.8
      text: Serious about coffee without being snobbish. It gets crowded after six.
    - author: sara
      rating: 5
      daysAgo: 4.3
      text: The barista remembered my order on the second visit.
      photos: [croissant]
    - author: maryam
      rating: 4
      daysAgo: 18.4
      text: Friendly to children and to the street cat, who has her own chair.
    - author: member
      rating: 5
      daysAgo: 34.3
      text: My favorite stop after a morning ride. The pour-over is worth the wait.
      photos: [latte]

- name: چایخانه ترمه
  nameEn: Termeh Tea House
  category: cafe
  location: { lat: 35.7188, lng: 51.4122 }
  address: خیابان زرتشت شرقی، پلاک ۲۲
  phone: 021 5550 0113
  hours: Mo-Su 10:00-24:00
  menu:
    - name: چای زعفرانی
      price: 750000
      description: با نبات و خرما
    - name: دمنوش گل‌گاوزبان
      price: 850000
    - name: دیزی سنگی
      price: 3800000
      description: با سنگک و سبزی خوردن
  reviews:
    - author: sara
      rating: 5
      daysAgo: 7.6
      text: Saffron tea in tiny glasses, with rock candy and dates. Stay for the dizi.
      photos: [tea]
    - author: omid
      rating: 4
      daysAgo: 31.2
      text: فضای سنتی قشنگی دارد و شب‌های جمعه موسیقی زنده هم دارند.

- name: کافه مهتابی
  nameEn: Mahtabi Cafe
  category: cafe
  location: { lat: 35.7352, lng: 51.4131 }
  address: 9 Saeei Park Lane
  phone: 021 5550 0114
  hours: Mo-Su 16:00-03:00
  owner: saeed
  photos: [night-cafe-front, tea]
  menu:
    - name: Hot chocolate
      price: 1600000
    - name: Turkish coffee
      price: 1200000
    - name: Chocolate cake
      price: 1650000
  reviews:
    - author: kian
      rating: 5
      daysAgo: 9.7
      text: A terrace over the park and quiet jazz until three.
    - author: leila
      rating: 4
      daysAgo: 27.5
      text: Lovely at night. They hand out blankets when it gets cold.

- name: صبحانه خروس
  nameEn: Khoroos Breakfast
  category: cafe
  location: { lat: 35.7248, lng: 51.4011 }
  address: 15 Salmas Square
  phone: 021 5550 0115
  hours: Mo-Su 06:00-14:00
  menu:
    - name: Fried eggs
      price: 1500000
      description: With hot barbari bread
    - name: Cream and honey
      price: 1700000
      description: Honeycomb from Sabalan
    - name: Adasi
      price: 1200000
      description: Lentil soup with angelica
  reviews:
    - author: sara
      rating: 5
      daysAgo: 11.2
      text: Eggs in a copper pan and tea that keeps coming.
      photos: [breakfast, tea]
    - author: arash
      rating: 4
      daysAgo: 36.3
      text: Good and cheap. The Friday queue goes round the square.

- name: آبمیوه و بستنی توچال‌نوش
  nameEn: Tochal Noosh Juice
  category: cafe
  location: { lat: 35.7121, lng: 51.4098 }
  address: میدان ولیعصر، ضلع شمال شرقی
  phone: 021 5550 0116
  hours: 24/7
  menu:
    - name: آب‌هویج بستنی
      price: 1300000
    - name: آب انار
      price: 1500000
    - name: بستنی سنتی
      price: 950000
      description: زعفرانی با خامه و پسته
    - name: فالوده
      price: 850000
  reviews:
    - author: shirin
      rating: 4
      daysAgo: 17.4
      text: بستنی سنتی‌اش پر از تکه‌های خامه است و هر ساعتی بروید باز است.
      photos: [ice-cream]

- name: کافه کاغذ
  nameEn: Kaghaz Cafe
  category: cafe
  location: { lat: 35.7172, lng: 51.4209 }
  address: 12 Kheradmand St
  phone: 021 5550 0117
  hours: Sa-Th 09:00-22:00
  menu:
    - name: Americano
      price: 1250000
    - name: Butter croissant
      price: 1150000
    - name: Quince tea
      price: 900000
  reviews:
    - author: sara
      rating: 4
      daysAgo: 20.3
      text: Shelves of books to borrow and very flaky croissants.
      photos: [croissant, bookshelves]
    - author: yasaman
      rating: 3
      daysAgo: 45.2
      text: A nice room, but the Wi-Fi dropped every ten minutes.

- name: کافه ارسی
  nameEn: Orosi Cafe
  category: cafe
  location: { lat: 35.7083, lng: 51.4158 }
  address: 64 Nejatollahi St
  phone: 021 5550 0118
  hours: Mo-Su 09:00-23:00
  owner: parisa
  photos: [cafe-window]
  menu:
    - name: Cortado
      price: 1450000
    - name: Saffron sharbat
      price: 1200000
      description: With basil seeds and rose water
    - name: Baklava
      price: 1100000
  reviews:
    - author: niloofar
      rating: 5
      daysAgo: 25.1
      text: An old house with colored windows. Go at four, when the light crosses the floor.
