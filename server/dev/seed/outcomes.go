package seed

import "tammeni.app/server/internal/api"

// These outcomes are sample text, not medical advice.
var (
	anemiaOutcome = api.OutcomeRequest{
		Diagnosis: "أنيميا نقص الحديد، درجة بسيطة.",
		Advice:    "أكثري من اللحوم والعدس والخضار الورقي، وأجّلي الشاي ساعتين بعد الأكل.",
		Prescriptions: []api.Prescription{
			{Drug: "Ferrous fumarate 200 mg", Dose: "قرص واحد بعد الغداء", Duration: "٣ شهور"},
			{Drug: "Vitamin C 500 mg", Dose: "قرص مع الحديد", Duration: "٣ شهور"},
		},
		FollowUp: "صورة دم ومخزون حديد بعد ٦ أسابيع.",
	}
	eczemaOutcome = api.OutcomeRequest{
		Diagnosis: "إكزيما تلامسية في اليدين.",
		Advice:    "استخدمي قفازات مع المنظفات، وكريمًا مرطبًا بعد كل غسيل.",
		Prescriptions: []api.Prescription{
			{Drug: "Hydrocortisone 1% cream", Dose: "طبقة خفيفة مرتين يوميًا", Duration: "٧ أيام"},
		},
		FollowUp: "أرسلي صورة بعد أسبوع إن لم تتحسن.",
	}
	cholesterolOutcome = api.OutcomeRequest{
		Diagnosis: "ارتفاع الكوليسترول الضار.",
		Advice:    "قلّلي السمن والمقليات، وامشي نصف ساعة يوميًا.",
		Prescriptions: []api.Prescription{
			{Drug: "Atorvastatin 20 mg", Dose: "قرص واحد مساءً", Duration: "٣ شهور"},
		},
		FollowUp: "تحليل دهون ووظائف كبد بعد شهرين.",
	}
	hypertensionOutcome = api.OutcomeRequest{
		Diagnosis: "ارتفاع ضغط الدم، المرحلة الأولى.",
		Advice:    "قلّلي الملح والمخللات، وقيسي الضغط صباحًا ومساءً وسجّلي القراءات.",
		Prescriptions: []api.Prescription{
			{Drug: "Amlodipine 5 mg", Dose: "قرص واحد صباحًا", Duration: "شهر"},
		},
		FollowUp: "كشف متابعة بعد أسبوع ومعك القراءات.",
	}
)
