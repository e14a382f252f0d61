- id: q_fact_inference_judgement_0161
  difficulty: hard
  skill: implied_verdict
  statements:
  - text: Letters that a merchant wrote for his wife’s eyes alone were not the family’s to publish,
      even after 150 years.
    category: J
    rationale: It denies that publishing them was proper.
  - text: The editor’s 900 footnotes to 60 short letters are several hundred more than any reader
      needs.
    category: J
    rationale: It criticises the notes as excessive.
  - text: His wife could read and keep accounts, for he asks her again and again to check the
      clerk’s figures.
    category: I
    rationale: Her abilities are deduced from his requests.
  - text: The last letter, posted from Tangier, breaks off in the middle of a sentence about the
      price of indigo.
    category: F
    rationale: The letter can be inspected.
  distractors:
  - text: JJFF
    distractorType: too_strong
    rationale: None of the wife’s own writing is cited in statement 3; her skills are concluded
      from his requests.
  - text: JIIF
    distractorType: missed_signal
    rationale: Statement 2 works nothing out from its numbers; it complains that there are too
      many notes.
  - text: JIFF
    distractorType: too_narrow
    rationale: The counts in statement 2 support a complaint, and the wife’s skills in 3 are deduced.
  explanation: Statement 2 looks like arithmetic, but ==“more than any reader needs” is a reviewer’s
    complaint==. Statement 1 objects to publication. Statement 3 deduces the wife’s abilities
    from what her husband asks of her, and 4 describes a document.

- id: q_fact_inference_judgement_0162
  difficulty: easy
  skill: inferred_past
  statements:
  - text: Several hand prints in the cave are very small, so children probably took part in the
      painting.
    category: I
    rationale: The painters’ ages are deduced from the prints.
  - text: The paintings show deer, cattle and wild boar, but not a single fish or bird.
    category: F
    rationale: The walls can be inspected.
  - text: A guidebook to the district calls the cave disappointing and advises tourists to skip
      it.
    category: F
    rationale: The guidebook’s words can be checked.
  - text: Visitors who scratch their names across such pictures deserve a heavy fine.
    category: J
    rationale: It says what vandals deserve.
  distractors:
  - text: FIFJ
    distractorType: too_strong
    rationale: The children in statement 1 are deduced, while the animals in 2 are there to be
      seen.
  - text: IIJF
    distractorType: missed_signal
    rationale: Statement 2 lists what is painted, 3 quotes a guidebook, and 4 is the writer’s
      own view.
  - text: FFJF
    distractorType: missed_signal
    rationale: Statement 1 is a deduction, the opinion in 3 is the guidebook’s, and that in 4
      is the writer’s.
  explanation: Statement 2 says what is on the walls, whereas statement 1 ==concludes who put
    it there==. Statements 3 and 4 both contain opinions, but the first is reported from a guidebook
    and only the second is the writer’s.

- id: q_fact_inference_judgement_0163
  difficulty: medium
  skill: checkable_record
  statements:
  - text: Cameras behind the housing estate photographed a leopard on 41 nights, never earlier
      than eleven o’clock.
    category: F
    rationale: The photographs carry dates and times.
  - text: Stray dogs have grown scarce along that edge of the estate, so the animal is feeding
      on them.
    category: I
    rationale: Its diet is deduced from the dogs’ disappearance.
  - text: No resident has reported an injury from a leopard in the nine years since the estate
      was built.
    category: F
    rationale: The absence of reports can be checked.
  - text: Trapping an animal that has harmed nobody would be a poor reward for its discretion.
    category: J
    rationale: It disapproves of trapping the leopard.
  distractors:
  - text: FJFI
    distractorType: missed_signal
    rationale: Statement 2 deduces a diet without regretting it, and 4 argues against trapping.
  - text: IJFJ
    distractorType: unsupported
    rationale: Statement 1 reports photographs, and 2 explains the missing dogs without any verdict.
  - text: IIFI
    distractorType: missed_signal
    rationale: Statement 1 stays with the camera records, and “would be” in 4 introduces disapproval,
      not a forecast.
  explanation: Statements 1 and 3 contain “never” and “no”, but ==both are limited to what records
    show==. Statement 2 concludes what the leopard eats without anyone having seen it hunt. Statement
    4 says that trapping it would be wrong.

- id: q_fact_inference_judgement_0164
  difficulty: hard
  skill: checkable_record
  statements:
  - text: Reefs off the northern island were in worse condition than those off the southern one,
      with half as much living coral per square metre.
    category: F
    rationale: “Worse” is defined by a measured amount of coral.
  - text: Bleaching began nine days after the water passed 31 degrees and stopped spreading in
      the week that it cooled.
    category: F
    rationale: The dates and temperatures were recorded.
  - text: To have kept their colour in the same hot water, the few unbleached colonies must carry
      a hardier strain of algae.
    category: I
    rationale: An untested trait is proposed to explain their survival.
  - text: Selling tickets to walk on what is left is a trade that the islands would be better
      without.
    category: J
    rationale: It disapproves of reef walking.
  distractors:
  - text: JFIJ
    distractorType: wrong_sense
    rationale: “Worse” in statement 1 is spelt out as less living coral, which divers can measure.
  - text: FIIJ
    distractorType: unsupported
    rationale: Statement 2 gives a sequence of recorded events and does not assert a cause.
  - text: JIFJ
    distractorType: missed_signal
    rationale: Statements 1 and 2 report measurements, whereas the algae in 3 are deduced from
      the colonies’ survival.
  explanation: “Worse” in statement 1 is ==tied to a measurement==, and statement 2 gives dates
    without claiming a cause, so both are facts. Statement 3 offers an unobserved reason for the
    survivors’ colour. Statement 4 wishes a trade away, which is a judgement.

- id: q_fact_inference_judgement_0165
  difficulty: easy
  skill: recommendation
  statements:
  - text: The planetarium’s new show is a delight, and easily the best hour’s entertainment in
      town.
    category: J
    rationale: “A delight” is the writer’s praise.
  - text: Its managers should offer the commentary in the local language as well as in English.
    category: J
    rationale: It recommends a change.
  - text: School bookings already stretch to December, so this year’s attendance will probably
      set a record.
    category: I
    rationale: A record is predicted from the bookings.
  - text: The new projector casts about 9,000 stars on the dome, three times as many as the old
      one.
    category: F
    rationale: The projectors’ specifications can be compared.
  distractors:
  - text: JIFJ
    distractorType: missed_signal
    rationale: Statement 2 is advice, 3 is a forecast, and 4 compares two machines without rating
      them.
  - text: FJFI
    distractorType: missed_signal
    rationale: Statement 1 is praise, 3 looks ahead, and 4 is a plain comparison.
  - text: FIIF
    distractorType: missed_signal
    rationale: Statements 1 and 2 give the writer’s opinion of the show and advice to its managers.
  explanation: Statement 4 may impress you, but ==“three times as many” can be counted and “the
    best” cannot==, so 4 is a fact and 1 a judgement. Statement 2 is a recommendation, and statement
    3 forecasts attendance from the bookings.

- id: q_fact_inference_judgement_0166
  difficulty: medium
  skill: checkable_record
  statements:
  - text: Opening the footbridge for the festival before it had been tested was a gamble that
      nobody was entitled to take.
    category: J
    rationale: It condemns the decision to open.
  - text: The deck swayed seven centimetres from side to side when the crowd on it passed 600
      people.
    category: F
    rationale: The movement and the crowd were measured.
  - text: As strong winds the previous week had not moved it at all, the walkers’ own footsteps
      set it swinging.
    category: I
    rationale: A cause is deduced by ruling out the wind.
  - text: Its designer insists that the structure was never in any danger of collapse.
    category: F
    rationale: That the designer insists on this can be confirmed.
  distractors:
  - text: IJIF
    distractorType: missed_signal
    rationale: Statement 1 condemns a decision, and 2 gives measurements without alarm or blame.
  - text: IFFF
    distractorType: missed_signal
    rationale: Statement 1 is a rebuke, and the cause in 3 is reached by elimination.
  - text: JJFF
    distractorType: missed_signal
    rationale: Statement 2 is a measurement, while 3 goes on to explain it.
  explanation: Statement 2 says when the bridge swayed; statement 3 ==says why, by ruling out
    another cause==. That is the step from fact to inference. Statement 4 reports the designer’s
    position, and 1 condemns the decision to open.

- id: q_fact_inference_judgement_0167
  difficulty: hard
  skill: checkable_record
  statements:
  - text: Water has entered the tunnel faster than the pumps could remove it on three occasions,
      each within a day of heavy rain.
    category: F
    rationale: The floods and the rainfall are both logged.
  - text: Having failed in the very month that the tunnel passed beneath it, the village spring
      is draining into the works.
    category: I
    rationale: An underground connection is deduced from the timing.
  - text: Geologists had warned of exactly this risk in a report that rated the chosen route the
      worst of four.
    category: F
    rationale: The report and its ranking can be read.
  - text: Two tankers a week do not discharge the railway’s debt to 90 households that once had
      water at the door.
    category: J
    rationale: It says that the railway owes the village more.
  distractors:
  - text: IIFJ
    distractorType: unsupported
    rationale: Statement 1 reports logged floods and their timing, and concludes nothing from
      them.
  - text: IIFF
    distractorType: missed_signal
    rationale: Statement 1 stays within the logs, and the “debt” in 4 is a moral one that no account
      records.
  - text: FJFF
    distractorType: missed_signal
    rationale: Statement 2 deduces where the water goes without blaming anyone; the blame is in
      4.
  explanation: Statement 1 notes a coincidence in time and stops; statement 2 notes one and ==concludes
    where the water is going==. Statement 3 reports a warning. The “debt” in statement 4 is moral,
    so saying that it is unpaid is a judgement.

- id: q_fact_inference_judgement_0168
  difficulty: easy
  skill: reported_view
  statements:
  - text: Forty troupes performed at the dance festival this year, eight of them from outside
      the country.
    category: F
    rationale: The programme would confirm the numbers.
  - text: The chief guest declared in her speech that the standard had never been higher.
    category: F
    rationale: Her declaration was made in public.
  - text: Making young dancers pay for their own stage time is a mean and unworthy practice.
    category: J
    rationale: “Mean and unworthy” is the writer’s censure.
  - text: The main sponsor’s name is missing from next year’s posters, so it has probably withdrawn.
    category: I
    rationale: A withdrawal is deduced from the posters.
  distractors:
  - text: FJIF
    distractorType: missed_signal
    rationale: Statement 2 reports a speech, 3 is censure, and 4 is a guess from the posters.
  - text: JFIF
    distractorType: missed_signal
    rationale: Statement 1 is a count, 3 condemns a practice, and 4 goes beyond what the posters
      show.
  - text: JJFI
    distractorType: missed_signal
    rationale: Statement 1 holds no opinion and 2 only reports one; the writer’s own is in 3.
  explanation: The chief guest’s praise in statement 2 is reported, so it is as much a fact as
    the count in 1. Statement 3 is the writer’s own censure. Statement 4 ==treats a missing name
    as evidence of a withdrawal==, which is an inference.

- id: q_fact_inference_judgement_0169
  difficulty: medium
  skill: prediction
  statements:
  - text: Since the artificial pitch was laid, the hockey club has won 18 home matches and lost
      two.
    category: F
    rationale: The results are on record.
  - text: Players raised on so fast a surface should have little trouble adjusting to the national
      camp.
    category: I
    rationale: “Should” predicts how they will cope.
  - text: Pouring 20,000 litres on a pitch before each match sits badly with water rationing in
      the same town.
    category: J
    rationale: “Sits badly” expresses disapproval.
  - text: The turf has worn through in just one goalmouth, so the team does its shooting practice
      at that end.
    category: I
    rationale: A training habit is deduced from the wear.
  distractors:
  - text: JIFI
    distractorType: missed_signal
    rationale: “Since” in statement 1 merely dates a run of results, and 3 disapproves of the
      watering.
  - text: FFFI
    distractorType: too_strong
    rationale: Statement 2 is an expectation, and the litres in 3 come with an objection.
  - text: JFJI
    distractorType: missed_signal
    rationale: Statement 1 lists results without praise, and 2 predicts something not yet tested.
  explanation: “Since” in statement 1 ==marks a time, not a reason==, so the sentence is a record
    of results. “Should” in 2 marks a forecast, and 4 deduces a habit from worn turf. Statement
    3 objects, politely, to the use of water.

- id: q_fact_inference_judgement_0170
  difficulty: hard
  skill: verdict_with_figures
  statements:
  - text: Two thousand metered homes have no right to the last word on what forty million people
      get to watch.
    category: J
    rationale: “No right” objects to the power of so few homes.
  - text: The channel’s rating doubled in the week when eleven metered homes left it switched
      on day and night.
    category: F
    rationale: The meters recorded both the rating and the hours.
  - text: Advertisers who paid for those viewers have a just claim to their money back.
    category: J
    rationale: “A just claim” says what the advertisers deserve.
  - text: Families do not all take up round-the-clock viewing on the same Monday unless someone
      has asked them to.
    category: I
    rationale: An unseen instigator is deduced from the coincidence.
  distractors:
  - text: JFFI
    distractorType: missed_signal
    rationale: “A just claim” in statement 3 is the writer’s view of what is due, not a court’s
      finding.
  - text: JIJI
    distractorType: unsupported
    rationale: Statement 2 reports two things that the meters recorded and alleges nothing.
  - text: JIFF
    distractorType: missed_signal
    rationale: Statement 2 only reports meter data, 3 takes a side, and 4 deduces an instigator.
  explanation: Statement 2 sets out suspicious data and stops. Statement 4, though worded as a
    general truth, ==concludes that someone arranged the viewing==. Statements 1 and 3 appeal
    to rights and justice, so both are judgements.

- id: q_fact_inference_judgement_0171
  difficulty: easy
  skill: inferred_present
  statements:
  - text: Every seat in the public library is taken by eight, so many students presumably have
      nowhere quiet at home.
    category: I
    rationale: Home conditions are deduced from the early crowd.
  - text: It is a scandal that the library has bought no new books for three years.
    category: J
    rationale: “A scandal” is the writer’s verdict.
  - text: Examination guides accounted for more than half of all the loans made last year.
    category: F
    rationale: The loan records would show this.
  - text: With a new college opening next door, the morning queue is likely to grow longer.
    category: I
    rationale: A longer queue is predicted from the college’s arrival.
  distractors:
  - text: IIJF
    distractorType: missed_signal
    rationale: Statement 2 is a protest, 3 is a loan figure, and 4 is a forecast.
  - text: FJJF
    distractorType: missed_signal
    rationale: Statements 1 and 4 reason beyond what is seen, and 3 gives a figure without comment.
  - text: FIFJ
    distractorType: missed_signal
    rationale: Statement 1 is a deduction, 2 is the only opinion, and 4 merely predicts.
  explanation: Statement 2 contains a checkable detail, but ==its main claim is “it is a scandal”==.
    Statement 3 gives a detail with no such frame, so it is a fact. Statements 1 and 4 reason
    to students’ homes and to next term’s queue.

- id: q_fact_inference_judgement_0172
  difficulty: medium
  skill: implied_verdict
  statements:
  - text: Teachers sent out on census duty for six weeks can hardly be reproached for an unfinished
      syllabus.
    category: J
    rationale: It clears the teachers of blame.
  - text: On unannounced visits, inspectors found a teacher present in 78 of every 100 classrooms.
    category: F
    rationale: The visits produced this figure.
  - text: The district’s report infers from the figure that pupils lose about forty days of lessons
      a year.
    category: F
    rationale: It says what the report infers.
  - text: Making adults photograph themselves at the gate each morning is no way to treat a profession.
    category: J
    rationale: “No way to treat” is disapproval.
  distractors:
  - text: FFIJ
    distractorType: missed_signal
    rationale: Statement 1 excuses the teachers, and the inferring in 3 is done by the district’s
      report.
  - text: JIIJ
    distractorType: unsupported
    rationale: Statement 2 gives the inspectors’ count, and 3 only reports a conclusion drawn
      by others.
  - text: FIFJ
    distractorType: missed_signal
    rationale: Statement 1 rules on blame, and 2 does not extend its count beyond the classrooms
      visited.
  explanation: Statement 3 even uses the verb “infers”, but ==its subject is the report==, so
    the sentence is a checkable fact, like the count in 2. Statements 1 and 4 defend the teachers
    against blame and against an indignity.

- id: q_fact_inference_judgement_0173
  difficulty: hard
  skill: inferred_past
  statements:
  - text: Villages whose names end in the old word for “harbour” now lie ten kilometres inland,
      so the coast has moved.
    category: I
    rationale: A change in the coastline is deduced from names.
  - text: A name that has served for 800 years has earned the right to be left alone.
    category: J
    rationale: It argues that old names ought to be kept.
  - text: The surveyor who entered three different hills as “that one over there” in the local
      tongue did not speak it.
    category: I
    rationale: His ignorance is deduced from the entries.
  - text: With 4,000 signboards to repaint, the renaming is an indulgence that the district can
      do without.
    category: J
    rationale: “An indulgence” condemns the renaming.
  distractors:
  - text: FJFI
    distractorType: too_strong
    rationale: Statements 1 and 3 are deduced from names, and 4 calls the renaming wasteful.
  - text: IJFI
    distractorType: too_strong
    rationale: The surveyor’s ignorance in statement 3 is deduced, and the signboards in 4 support
      a verdict.
  - text: FJFJ
    distractorType: too_strong
    rationale: Nobody saw the coast move in statement 1 or tested the surveyor in 3; names are
      the only evidence.
  explanation: Statements 1 and 3 ==use names as evidence about the past==, so they are inferences,
    however convincing. Statement 4 opens with a “with” phrase, as many inferences do, but ends
    in a verdict. Statement 2 says what an old name deserves.

- id: q_fact_inference_judgement_0174
  difficulty: easy
  skill: inferred_cause
  statements:
  - text: The canteen’s takings drop sharply on Fridays, so many staff probably work from home
      that day.
    category: I
    rationale: Staff whereabouts are deduced from the takings.
  - text: Serving the same watery dal five days a week shows a sad lack of imagination.
    category: J
    rationale: It criticises the cooking.
  - text: As the caterer has begun removing its equipment, it seems not to expect a new contract.
    category: I
    rationale: The caterer’s expectation is deduced from its actions.
  - text: Staff gave the canteen two stars out of five in the company’s annual survey.
    category: F
    rationale: The survey result is recorded.
  distractors:
  - text: FFIJ
    distractorType: missed_signal
    rationale: Statement 1 is a deduction, 2 is the writer’s criticism, and 4 reports the staff’s.
  - text: FJJI
    distractorType: missed_signal
    rationale: Statements 1 and 3 reason from clues, while 4 gives a survey result.
  - text: IFJF
    distractorType: missed_signal
    rationale: Statement 2 is a complaint, and 3 guesses at the caterer’s outlook without criticising
      it.
  explanation: Statements 2 and 4 are both unflattering, but ==a reported rating is a fact and
    the writer’s own complaint is a judgement==. Statements 1 and 3 reason from takings and departing
    equipment to things that the writer has not been told.

- id: q_fact_inference_judgement_0175
  difficulty: medium
  skill: prediction
  statements:
  - text: Several managers received sudden rises just before salaries were published, so the firm
      knew that some gaps would be noticed.
    category: I
    rationale: The firm’s foresight is deduced from the timing.
  - text: The published list shows two analysts with the same grade and experience earning ₹4
      lakh apart.
    category: F
    rationale: The list can be read.
  - text: Now that everyone can see the figures, next April’s appraisal meetings are bound to
      take longer.
    category: I
    rationale: “Bound to” predicts longer meetings.
  - text: Some awkwardness is a price well worth paying for knowing where one stands.
    category: J
    rationale: It approves of publishing salaries.
  distractors:
  - text: IIJJ
    distractorType: unsupported
    rationale: Statement 2 reads a gap from the list without explaining it, and 3 predicts without
      complaining.
  - text: FFJJ
    distractorType: too_strong
    rationale: What the firm knew in statement 1 is deduced, and “bound to” in 3 is a forecast,
      not a duty.
  - text: FIIJ
    distractorType: too_strong
    rationale: Statement 1 goes beyond the rises to the firm’s thinking, while 2 stays with the
      list.
  explanation: Statement 1 ==moves from the timing of the rises to what the firm knew==, and statement
    3 from publication to its likely effect. Statement 2 reports a gap without calling it unfair.
    Statement 4 weighs cost against benefit and approves.

- id: q_fact_inference_judgement_0176
  difficulty: hard
  skill: checkable_record
  statements:
  - text: Pensioners whose fingerprints the machine rejects are mostly former bricklayers, so
      years of rough work have worn their ridges away.
    category: I
    rationale: A cause is deduced from the pensioners’ occupation.
  - text: Payments to 1,300 living people were stopped in error last year, and all were later
      restored with arrears.
    category: F
    rationale: The stoppages and corrections are in the office’s records.
  - text: When a machine cannot recognise a woman standing in front of it, the burden of proof
      belongs with the machine’s owner.
    category: J
    rationale: It says who ought to bear the burden.
  - text: Anyone over eighty should be visited at home instead, says a circular pinned up in the
      pension office itself.
    category: F
    rationale: It reports a circular on display.
  distractors:
  - text: IFIF
    distractorType: missed_signal
    rationale: Statement 3 does not work out an unknown; it says where responsibility ought to
      lie.
  - text: FFJF
    distractorType: too_strong
    rationale: The occupations in statement 1 are recorded, but the worn ridges are offered as
      an explanation.
  - text: FJIF
    distractorType: missed_signal
    rationale: Statement 1 is a deduction, “in error” in 2 is a recorded finding, and 3 assigns
      responsibility.
  explanation: Statement 3 has the shape of reasoning, but ==it concludes where a burden ought
    to lie==, so it is a judgement. Statement 1 concludes why the prints fail. “In error” in statement
    2 and “should” in 4 both come from the office’s own papers.

- id: q_fact_inference_judgement_0177
  difficulty: easy
  skill: inferred_cause
  statements:
  - text: The compost pit smells only after weekends, so party leftovers are probably going into
      it unsorted.
    category: I
    rationale: A cause is guessed from the timing of the smell.
  - text: The apartment block now sends four bins a day to the landfill, down from eleven.
    category: F
    rationale: The bins can be counted.
  - text: A notice in the lift says that residents must separate their waste or pay a fine.
    category: F
    rationale: The notice can be read.
  - text: At the rate it is filling, the pit will need a companion before the end of the year.
    category: I
    rationale: A future need is projected from the rate of filling.
  distractors:
  - text: JJFI
    distractorType: unsupported
    rationale: Statement 1 explains a smell and 2 counts bins; neither praises nor scolds.
  - text: JFIF
    distractorType: missed_signal
    rationale: Statements 1 and 4 reason from observations, while 3 only reports a notice.
  - text: IJIF
    distractorType: missed_signal
    rationale: Statements 2 and 3 can be checked on the premises, but 4 looks months ahead.
  explanation: Statements 2 and 3 can be confirmed by counting bins and reading a notice. Statement
    1 guesses at a cause. Statement 4 says “will need”, but ==it projects when the pit will be
    full== and does not urge anything, so it too is an inference.

- id: q_fact_inference_judgement_0178
  difficulty: medium
  skill: recommendation
  statements:
  - text: Rooms under the white-painted roofs were three degrees cooler at noon than identical
      rooms next door.
    category: F
    rationale: The temperatures were measured.
  - text: The city’s heat plan anticipates twice as many dangerously hot days by the middle of
      the century.
    category: F
    rationale: It reports what the plan anticipates.
  - text: At ₹1,500 a house, there is no better use for the ward’s unspent funds.
    category: J
    rationale: It recommends spending the money on roofs.
  - text: Tenants under bare tin sheets, who suffer most, ought to come first in the queue.
    category: J
    rationale: It says who should have priority.
  distractors:
  - text: FIJF
    distractorType: missed_signal
    rationale: Statement 2 reports the plan’s forecast, and 4 says who ought to come first.
  - text: JIJJ
    distractorType: unsupported
    rationale: Statement 1 gives a measured difference without praise, and 2 only cites a plan.
  - text: JFJF
    distractorType: missed_signal
    rationale: “Cooler” in statement 1 is a thermometer reading, whereas “ought to” in 4 sets
      a priority.
  explanation: Statement 1 reports a measurement and statement 2 a forecast made by someone else.
    Statement 3 opens with a price, but ==“no better use” recommends the spending==, and statement
    4 adds who should benefit first. Both are judgements.

- id: q_fact_inference_judgement_0179
  difficulty: hard
  skill: inferred_present
  statements:
  - text: A cook who has held the keys to a flat for eleven years is due more than a day’s notice.
    category: J
    rationale: It says what the cook deserves.
  - text: Workers in the complex all asked for the same rise in the same week, so they have been
      comparing wages.
    category: I
    rationale: Private discussion is deduced from the identical requests.
  - text: The residents’ association has circulated a list of what it calls fair maximum wages
      for each household task.
    category: F
    rationale: The list and its description can be seen.
  - text: With two new towers about to compete for the same workers, those maximums cannot hold.
    category: I
    rationale: The list’s failure is predicted from rising demand.
  distractors:
  - text: JFFI
    distractorType: too_strong
    rationale: The requests in statement 2 were heard, but the comparing of wages is concluded
      from them.
  - text: JIFJ
    distractorType: wrong_sense
    rationale: “Cannot hold” in statement 4 predicts that wages will rise; it does not say that
      they should.
  - text: JFFJ
    distractorType: missed_signal
    rationale: Statement 2 deduces unseen conversations, and 4 forecasts the list’s collapse without
      condemning it.
  explanation: Statement 4 sounds like a protest, but ==“cannot hold” is a forecast about supply
    and demand==. Statement 2 deduces conversations that nobody overheard. “Fair” in statement
    3 is the association’s word, while “is due” in 1 is the writer’s.

- id: q_fact_inference_judgement_0180
  difficulty: easy
  skill: checkable_record
  statements:
  - text: Parcels left in the station lockers were collected, on average, within nine hours of
      delivery.
    category: F
    rationale: The lockers record both times.
  - text: Most collections take place between six and eight, which suggests that the users are
      homeward commuters.
    category: I
    rationale: The users’ identity is deduced from the hours.
  - text: The courier firm has promised that it will install lockers at twenty more stations next
      year.
    category: F
    rationale: The promise is on record.
  - text: Putting the only large lockers on the top row was a thoughtless piece of design.
    category: J
    rationale: “Thoughtless” is the writer’s criticism.
  distractors:
  - text: IJFJ
    distractorType: unsupported
    rationale: Statement 1 is a recorded average, and 2 interprets the hours without any verdict.
  - text: FJIF
    distractorType: missed_signal
    rationale: Statement 2 is a deduction, 3 reports a promise, and 4 is criticism.
  - text: IIIF
    distractorType: missed_signal
    rationale: Statements 1 and 3 can be looked up, whereas 4 is the writer’s opinion.
  explanation: Statement 3 mentions next year, but ==the promise has already been made== and can
    be checked, like the average in 1. Statement 2 deduces who uses the lockers from when they
    come, and statement 4 criticises the design.
