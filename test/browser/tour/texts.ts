/** One long text in the scripts that strain a layout most. Model-written. */
export const LONG = {
  en: 'I need a certificate of incapacity for work for my travel health insurance. Could you send it to my hotel by tomorrow morning?',
  de: 'Ich brauche eine Arbeitsunfähigkeitsbescheinigung für meine Auslandsreisekrankenversicherung. Könnten Sie sie bis morgen früh an mein Hotel schicken?',
  ar: 'أحتاج إلى شهادة عجز عن العمل من أجل التأمين الصحي للسفر. هل يمكنك إرسالها إلى فندقي بحلول صباح الغد؟',
  th: 'ฉันต้องการใบรับรองแพทย์เพื่อลางานสำหรับประกันสุขภาพการเดินทาง ช่วยส่งไปที่โรงแรมของฉันภายในเช้าพรุ่งนี้ได้ไหม',
  zh: '我需要一份无法工作的医疗证明，用于我的旅行健康保险。您能在明天早上之前把它寄到我的酒店吗？',
};
