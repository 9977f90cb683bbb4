- name: تعمیرات آچار
  nameEn: Achar Repair Shop
  category: repair
  location: { lat: 35.7349, lng: 51.4088 }
  address: 4 Shafagh Lane
  phone: 021 5550 0148
  hours: Sa-Th 08:30-13:00,15:00-20:00
  reviews:
    - author: pouya
      rating: 5
      daysAgo: 4.4
      text: Fixed a thirty-year-old samovar and refused to charge for the part.
      photos: [tool-wall]
    - author: maryam
      rating: 4
      daysAgo: 24.3
      text: The vacuum cleaner works again. It took two days longer than promised.

- name: موبایل‌یار
  nameEn: Mobile Yar Repairs
  category: repair
  location: { lat: 35.7208, lng: 51.4101 }
  address: 1710 Valiasr St
  phone: 021 5550 0149
  hours: Sa-Th 10:00-21:00
  owner: hamid
  photos: [phone-repair]
  reviews:
    - author: sara
      rating: 5
      daysAgo: 31.4
      text: A new screen in half an hour, replaced while I watched.
      photos: [phone-repair]
    - author: farhad
      rating: 1
      daysAgo: 15.2
      text: The new battery lasted a week and nobody answered the phone.
      reply: You obviously dropped it. Do not come back.
      reports:
        reply:
          - reporter: farhad
            reason: The owner’s reply is rude and untrue.

- name: دوچرخه‌سازی رکاب
  nameEn: Rekab Bike Repair
  category: repair
  location: { lat: 35.7264, lng: 51.4002 }
  address: 37 Golha St
  phone: 021 5550 0150
  hours: Mo-Su 09:00-20:00
  reviews:
    - author: member
      rating: 5
      daysAgo: 17.3
      text: Trued my wheel on the spot and showed me how to adjust the brakes.
      photos: [bike-workshop]
    - author: niloofar
      rating: 5
      daysAgo: 49.2
      text: Honest prices, and the air is free.

- name: ساعت‌سازی ثانیه
  nameEn: Sanieh Watch Repair
  category: repair
  location: { lat: 35.7103, lng: 51.4126 }
  address: خیابان به‌آفرین، پلاک ۱۹
  reviews:
    - author: babak
      rating: 5
      daysAgo: 51.3
      text: Brought my father’s watch back to life.

- name: خدمات فنی سنائی
  nameEn: Sanaei Appliance Service
  category: repair
  location: { lat: 35.7232, lng: 51.4226 }
  address: خیابان مطهری، پلاک ۲۶۴
  phone: 021 5550 0152
  hours: Sa-We 09:00-18:00; Th 09:00-13:00
  owner: behrouz
  photos: [tool-wall]
