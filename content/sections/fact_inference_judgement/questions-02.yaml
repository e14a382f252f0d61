- id: q_fact_inference_judgement_0021
  difficulty: hard
  skill: reported_view
  statements:
  - text: Defaults will treble if the rains fail, runs the warning that the microlender’s own
      auditors attached to its accounts.
    category: F
    rationale: It tells you what warning the auditors attached.
  - text: Borrowers holding three or more loans missed instalments twice as often last year as
      those holding one.
    category: F
    rationale: It compares two recorded rates and offers no cause.
  - text: The lender’s code of conduct forbids agents to make unreasonable demands or to call
      at inappropriate hours.
    category: F
    rationale: The evaluative words are the code’s, and the code can be read.
  - text: A repayment rate of 98 per cent, achieved by pressing women to sell their goats, is
      nothing to boast of.
    category: J
    rationale: “Nothing to boast of” withholds the writer’s approval.
  distractors:
  - text: IFJI
    distractorType: missed_signal
    rationale: Statement 1 passes on a warning, 3 passes on a code, and it is 4 that carries the
      writer’s disapproval.
  - text: IFFI
    distractorType: missed_signal
    rationale: The forecast in statement 1 is the auditors’, and 4 scorns the repayment rate instead
      of deducing anything from it.
  - text: FFJI
    distractorType: missed_signal
    rationale: “Unreasonable” in statement 3 comes from the code, whereas the scorn in 4 is the
      writer’s.
  explanation: 'The first three statements resemble a forecast, a causal claim and a moral rule,
    but ==each can be settled by opening a file==: the accounts, the loan book and the code. Statement
    4 has the most precise figure, yet its point is that the achievement deserves no praise.'

- id: q_fact_inference_judgement_0022
  difficulty: easy
  skill: reported_view
  statements:
  - text: Overseas buyers told the trade delegation that the town’s leather was the finest they
      had handled.
    category: F
    rationale: What the buyers said can be confirmed by the delegation.
  - text: Tanneries that pour untreated waste into the river do not deserve a rupee of export
      subsidy.
    category: J
    rationale: It rules on what polluters deserve.
  - text: Because the common treatment plant is overloaded, the council should refuse all new
      tannery licences.
    category: J
    rationale: The reason leads to a recommendation.
  - text: The export council’s latest bulletin forecasts a 12 per cent fall in orders for finished
      hides.
    category: F
    rationale: The bulletin can be checked for this forecast.
  distractors:
  - text: FIFJ
    distractorType: missed_signal
    rationale: Statement 2 says what is deserved, 3 says what should be done, and 4 only cites
      a bulletin.
  - text: IIJF
    distractorType: missed_signal
    rationale: Statement 1 reports praise and 2 delivers blame; neither reasons towards an unknown.
  - text: IJFJ
    distractorType: missed_signal
    rationale: Statements 1 and 4 relay what buyers and a bulletin said, while 3 is the writer’s
      own advice.
  explanation: The praise in statement 1 and the forecast in 4 are ==both attributed to someone
    else==, so both are facts about what was said. In statements 2 and 3 the writer speaks directly,
    denying that polluters deserve subsidy and urging a halt to licences.

- id: q_fact_inference_judgement_0023
  difficulty: medium
  skill: checkable_record
  statements:
  - text: In his memoirs, the mill’s founder described himself as the fairest employer in the
      province.
    category: F
    rationale: The memoirs can be consulted.
  - text: Wage books for 1921 show that women in the reeling room earned less than half as much
      as male weavers.
    category: F
    rationale: The comparison comes straight from the wage books.
  - text: Fining a child a day’s pay for arriving five minutes late was cruel by the standards
      of any age.
    category: J
    rationale: “Cruel” is the writer’s moral verdict.
  - text: A notice still pasted inside the gate warns that latecomers will certainly be dismissed
      on a third offence.
    category: F
    rationale: Anyone at the gate could read the notice.
  distractors:
  - text: JFJI
    distractorType: missed_signal
    rationale: “Fairest” in statement 1 is the founder’s boast, and “will certainly” in 4 is the
      notice’s threat.
  - text: JIJF
    distractorType: unsupported
    rationale: Statement 1 reports a boast without endorsing it, and 2 reads two wages from a
      book without explaining the gap.
  - text: FIJI
    distractorType: missed_signal
    rationale: Statements 2 and 4 give the contents of wage books and a notice, with nothing concluded
      from either.
  explanation: A fact may make you angry and still be a fact. Statement 2 ==gives the pay gap
    without commenting on it==, and statements 1 and 4 report a memoir and a notice. Only in statement
    3 does the writer say that something was wrong.

- id: q_fact_inference_judgement_0024
  difficulty: hard
  skill: inferred_past
  statements:
  - text: Heavier than any other object in the museum, the iron anchor had to be lowered in through
      the roof.
    category: F
    rationale: Its weight and the way it was installed can both be verified.
  - text: Of 4,000 objects in the collection, this 900-kilogram anchor has the best claim to the
      place of honour.
    category: J
    rationale: Which object merits the place of honour is a matter of preference.
  - text: The ship that carried an anchor of this weight was far too large to enter the old harbour.
    category: I
    rationale: The size of an unknown ship is concluded from its anchor.
  - text: Flaking as fast as it now is, the shank will have lost its maker’s mark within twenty
      years.
    category: I
    rationale: A future loss is projected from the present rate of decay.
  distractors:
  - text: FJFI
    distractorType: too_strong
    rationale: The ship in statement 3 has never been seen; its size is worked out from the anchor.
  - text: FIFI
    distractorType: too_strong
    rationale: Statement 2 states a preference, and 3 describes a ship known only through its
      anchor.
  - text: FIIJ
    distractorType: missed_signal
    rationale: Statement 2 argues for an honour, while 4 predicts decay and blames nobody for
      it.
  explanation: Statement 3 is flatly worded, and “too large” may sound like criticism, but it
    ==reconstructs an unseen ship from its anchor==. Statement 4 projects decay forward. Statement
    1 can be checked in the museum’s records, and 2, for all its numbers, says which exhibit deserves
    pride of place.

- id: q_fact_inference_judgement_0025
  difficulty: easy
  skill: implied_verdict
  statements:
  - text: The engineers who took the branch line through those hills in 1897 earned every word
      of praise they received.
    category: J
    rationale: The writer endorses the praise as earned.
  - text: Selling its handsome stone stations for rubble was an act of official vandalism.
    category: J
    rationale: “Vandalism” condemns the sale.
  - text: The unusually wide tunnels suggest that the builders expected a second track to be laid
      later.
    category: I
    rationale: The builders’ expectation is deduced from the tunnels.
  - text: An inspector’s report of 1904 calls the gradients dangerous and recommends a lower speed
      limit.
    category: F
    rationale: The report’s contents can be verified.
  distractors:
  - text: IJFF
    distractorType: missed_signal
    rationale: Statement 1 applauds the engineers, and 3 guesses at their plans from the width
      of the tunnels.
  - text: IFIF
    distractorType: missed_signal
    rationale: Statements 1 and 2 praise the builders and denounce a sale; neither deduces or
      merely records.
  - text: JFFF
    distractorType: too_strong
    rationale: “Vandalism” in statement 2 is a verdict, and the builders’ expectation in 3 is
      not on record.
  explanation: The past can be judged, inferred or recorded. Statements 1 and 2 judge it, with
    praise and blame. Statement 3 ==reads an intention from the width of the tunnels==. Statement
    4 contains a warning and a recommendation, but they are the inspector’s, so it is a fact.

- id: q_fact_inference_judgement_0026
  difficulty: hard
  skill: checkable_record
  statements:
  - text: Whether the old history textbook was too dull to be useful is the first question on
      the board’s feedback form.
    category: F
    rationale: It says what question the form asks.
  - text: The revised edition gives maritime trade eleven pages, whereas its predecessor dismissed
      the subject in what its own author called a regrettable footnote.
    category: F
    rationale: Page counts and the author’s remark can both be checked.
  - text: Examiners having always followed the page counts, maritime trade is in line for more
      marks in next year’s paper.
    category: I
    rationale: Next year’s marks are predicted from the examiners’ habit.
  - text: Eleven pages on ships with not one on the people who sailed them is a strange sense
      of proportion.
    category: J
    rationale: The writer is criticising the book’s balance.
  distractors:
  - text: FIJJ
    distractorType: unsupported
    rationale: Statement 2 compares two editions and quotes an author, and 3 expects more marks
      without saying they are merited.
  - text: IIIJ
    distractorType: unsupported
    rationale: Statements 1 and 2 describe a form and two books, and neither draws a conclusion
      from them.
  - text: IFJJ
    distractorType: missed_signal
    rationale: Statement 1 leaves its question unanswered, and “in line for” in 3 signals expectation,
      not approval.
  explanation: Statements 1 and 2 contain opinions, but one is a question on a form and the other
    a quotation. Statement 3 ==turns the examiners’ past habit into a forecast==. Statement 4
    counts pages just as 2 does, then adds the writer’s criticism of the balance.

- id: q_fact_inference_judgement_0027
  difficulty: easy
  skill: inferred_past
  statements:
  - text: The capstones match no rock within thirty kilometres, so they were probably hauled from
      a distant quarry.
    category: I
    rationale: Their transport is deduced from the rock type.
  - text: Villagers told the survey team that the stone circles were built by giants in a single
      night.
    category: F
    rationale: That the villagers said so can be checked, whatever the truth of the tale.
  - text: It is shameful that a site of this age has neither a fence nor a signboard.
    category: J
    rationale: “Shameful” is the writer’s reaction to the neglect.
  - text: If quarrying advances at its present pace, it will reach the outermost circle within
      five years.
    category: I
    rationale: The date is projected from the current pace.
  distractors:
  - text: FFIJ
    distractorType: missed_signal
    rationale: Statement 1 is a deduction, 3 is a rebuke, and 4 forecasts damage without passing
      a verdict.
  - text: FIJI
    distractorType: missed_signal
    rationale: The hauling in statement 1 was never witnessed, but the villagers’ telling of the
      tale in 2 was.
  - text: IIIJ
    distractorType: missed_signal
    rationale: Statement 2 reports a legend, 3 calls the neglect shameful, and 4 simply projects
      a date.
  explanation: Do not confuse an unlikely story with a non-fact. Statement 2 claims only ==that
    villagers told the story==, which the team can confirm. Statements 1 and 4 reason backward
    and forward from evidence, and statement 3 condemns the site’s neglect.

- id: q_fact_inference_judgement_0028
  difficulty: hard
  skill: reported_view
  statements:
  - text: Taxpayers are right to resent getting one four-page note for three seasons of digging
      and ₹90 lakh.
    category: J
    rationale: The writer endorses the taxpayers’ resentment.
  - text: The director attributes the delay to flooding of the trenches, in a letter now on the
      grant committee’s file.
    category: F
    rationale: The attribution is the director’s and is on file.
  - text: A team that has already sold its pumps and tents is not coming back for a fourth season.
    category: I
    rationale: The team’s intention is concluded from the sale.
  - text: One condition of the grant is that any find likely to be of national importance must
      be reported at once.
    category: F
    rationale: It states a condition written into the grant.
  distractors:
  - text: JIFI
    distractorType: missed_signal
    rationale: Statements 2 and 4 report a letter and a grant condition, while 3 reads the team’s
      plans from a sale.
  - text: JIFF
    distractorType: missed_signal
    rationale: The explanation in statement 2 is the director’s, whereas the conclusion in 3 is
      the writer’s own.
  - text: JFFI
    distractorType: too_strong
    rationale: Nobody has announced the withdrawal in statement 3, and “likely” in 4 is only part
      of a quoted condition.
  explanation: Statement 2 mentions a cause, but it is the director who assigns it. Statement
    3 has no hedge, yet it ==concludes from a sale of equipment that the dig is over==. Statement
    4 quotes the grant, and 1 sides with resentful taxpayers.

- id: q_fact_inference_judgement_0029
  difficulty: medium
  skill: checkable_record
  statements:
  - text: A laboratory has reported that charcoal from the furnace most probably dates from between
      900 and 700 BCE.
    category: F
    rationale: The laboratory’s report, with its hedge, can be read.
  - text: A replica furnace built by students yielded four kilograms of iron from thirty kilograms
      of ore.
    category: F
    rationale: The experiment’s result was measured.
  - text: Two reviewers of the excavation report found its argument weak and its drawings admirable.
    category: F
    rationale: The reviewers’ opinions are on record.
  - text: The smiths who mastered this process merit a place in school history alongside any king.
    category: J
    rationale: What the smiths merit is the writer’s opinion.
  distractors:
  - text: IIFJ
    distractorType: missed_signal
    rationale: Statement 1 relays a laboratory’s estimate, and 2 gives a measured yield without
      applying it to the ancient furnace.
  - text: FIJJ
    distractorType: unsupported
    rationale: Statement 2 stops at the replica’s output, and the opinions in 3 are the reviewers’.
  - text: IFJJ
    distractorType: missed_signal
    rationale: The hedge in statement 1 and the adjectives in 3 both belong to the sources quoted.
  explanation: Statement 2 would be an inference if it claimed that the ancient furnace yielded
    as much, but ==it stops at what the replica produced==. Statements 1 and 3 report a laboratory
    and two reviewers. Only statement 4 gives the writer’s view, that the smiths deserve recognition.

- id: q_fact_inference_judgement_0030
  difficulty: hard
  skill: prediction
  statements:
  - text: By 2060 the glacier has vanished altogether in eleven of the twelve simulations that
      the institute ran last winter.
    category: F
    rationale: It reports the output of simulations already run.
  - text: Stakes drilled into the ice in June stood a good two metres further out of it by September.
    category: F
    rationale: The change was measured, and “a good two metres” is only a quantity.
  - text: Approving three more hotels in the valley before studying its water supply put profit
      ahead of prudence.
    category: J
    rationale: It accuses the authorities of wrong priorities.
  - text: Orchards watered by this ice alone face lean summers once it has gone, however well
      they are managed.
    category: I
    rationale: Future shortage is concluded from the orchards’ dependence on the ice.
  distractors:
  - text: IFJI
    distractorType: missed_signal
    rationale: Statement 1 says what happened inside completed simulations, not what the writer
      expects of the real glacier.
  - text: FFJJ
    distractorType: unsupported
    rationale: Statement 4 foresees shortage in the orchards but neither blames nor advises anyone.
  - text: IFJJ
    distractorType: missed_signal
    rationale: Statement 1 counts simulation results, and 4 forecasts lean summers without any
      verdict.
  explanation: A date in the future does not settle the class. Statement 1 ==counts the results
    of simulations already run==, which anyone can check. Statement 4 makes the writer’s own forecast
    about the orchards. Statement 2 is a measurement, and 3 criticises the hotel approvals.

- id: q_fact_inference_judgement_0031
  difficulty: easy
  skill: inferred_present
  statements:
  - text: Boatmen interviewed for the survey described the river dolphin as a nuisance that ruins
      their nets.
    category: F
    rationale: The boatmen’s description was recorded in interviews.
  - text: Sanctuary rules say that motorboats must slow to walking speed between the two bridges.
    category: F
    rationale: The rule can be looked up.
  - text: Observers counted 41 dolphins along the stretch in November, nine of them calves.
    category: F
    rationale: It is the result of a count.
  - text: So many calves in one stretch suggest that the population has begun to recover.
    category: I
    rationale: Recovery is concluded from the number of calves.
  distractors:
  - text: JFIF
    distractorType: missed_signal
    rationale: Statement 1 reports the boatmen’s view, 3 is a bare count, and the reasoning comes
      only in 4.
  - text: FJIF
    distractorType: missed_signal
    rationale: Statement 2 quotes a rule and 3 gives a count, whereas 4 interprets that count.
  - text: JJFI
    distractorType: missed_signal
    rationale: The complaint in statement 1 is the boatmen’s, and the “must” in 2 is the sanctuary’s.
  explanation: Compare statements 3 and 4. The first counts calves; the second ==says what the
    count means for the population==, which has not been observed. Statements 1 and 2 sound opinionated,
    but they report an interview and a rule, so they are facts.

- id: q_fact_inference_judgement_0032
  difficulty: medium
  skill: inferred_present
  statements:
  - text: Manufacturers are obliged by the new rules to take back 60 per cent of the appliances
      they sold ten years earlier.
    category: F
    rationale: The obligation is written in the rules.
  - text: Letting teenagers strip circuit boards over open acid baths is too high a price for
      cheap recycling.
    category: J
    rationale: “Too high a price” is a moral assessment.
  - text: A trade body has estimated that the city discards 30,000 tonnes of electronics a year.
    category: F
    rationale: That the body made this estimate is checkable.
  - text: With licensed recyclers running at a fifth of capacity, most of that waste is finding
      its way to backyard workshops.
    category: I
    rationale: The waste’s destination is concluded from idle capacity.
  distractors:
  - text: JJFF
    distractorType: too_strong
    rationale: Statement 1 describes a legal duty, while the backyard flow in 4 is reasoned out
      and not tracked.
  - text: FIFF
    distractorType: too_strong
    rationale: Statement 2 objects to a practice, and 4 goes from idle plants to waste that nobody
      has traced.
  - text: JIFI
    distractorType: missed_signal
    rationale: The obligation in statement 1 is the law’s, and the moral objection comes in 2.
  explanation: 'Statement 3 reports someone else’s estimate, so it is a fact. Statement 4 makes
    the writer’s own: ==idle licensed plants are taken to show where the waste goes==. Statement
    1 gives the content of a rule, and 2 declares a practice unacceptable.'

- id: q_fact_inference_judgement_0033
  difficulty: hard
  skill: inferred_cause
  statements:
  - text: The release was called premature and ill planned by four of the seven experts whom the
      park itself had consulted.
    category: F
    rationale: It reports how many experts said this.
  - text: The two cheetahs that died had sores only where their collars sat, so badly fitting
      collars started the infection.
    category: I
    rationale: The cause of the infection is deduced from where the sores were.
  - text: No animal should be released until it has hunted unaided for a month, reads the third
      clause of the project’s protocol.
    category: F
    rationale: It quotes a clause of the protocol.
  - text: One female travelled 140 kilometres in nine days, further than the project’s planners
      had predicted in writing.
    category: F
    rationale: The tracked distance and the written prediction can be compared.
  distractors:
  - text: IJJF
    distractorType: missed_signal
    rationale: Statements 1 and 3 quote experts and a protocol, and “badly fitting” in 2 names
      a physical cause.
  - text: IJFF
    distractorType: wrong_sense
    rationale: Statement 1 counts the experts’ opinions, and 2 diagnoses an infection without
      blaming anyone.
  - text: FJJF
    distractorType: missed_signal
    rationale: Statement 2 is a diagnosis, and the “should” in 3 turns out to be the protocol’s.
  explanation: There is no judgement here, despite “ill planned”, “badly” and “should”. The first
    and last belong to the experts and the protocol. “Badly fitting” is part of ==a diagnosis
    made from the position of the sores==, so statement 2 is an inference. Statement 4 compares
    two records.

- id: q_fact_inference_judgement_0034
  difficulty: easy
  skill: implied_verdict
  statements:
  - text: Landing on the Moon with so small a budget was a magnificent achievement for the young
      team.
    category: J
    rationale: “Magnificent” is the writer’s admiration.
  - text: The mission director said at a briefing that the lander would probably survive one lunar
      night.
    category: F
    rationale: What the director said is on record.
  - text: The lander’s signal faded just as the temperature plunged, so the cold most likely disabled
      its battery.
    category: I
    rationale: An unseen failure is deduced from the timing.
  - text: The agency would be wise to fit heaters to the next lander, whatever the added weight.
    category: J
    rationale: “Would be wise” offers advice.
  distractors:
  - text: FIIJ
    distractorType: missed_signal
    rationale: Statement 1 admires the landing, and the “probably” in 2 is the director’s.
  - text: JIFJ
    distractorType: missed_signal
    rationale: Statement 2 repeats the director’s guess, whereas 3 is the writer’s guess about
      the battery.
  - text: FFFJ
    distractorType: too_strong
    rationale: No record could confirm “magnificent” in statement 1, and nobody has examined the
      battery in 3.
  explanation: Statements 2 and 3 are both hedged, but only in statement 3 is ==the writer doing
    the guessing==, from the timing of the lost signal. Statement 2 reports a briefing. Statement
    1 praises the team and 4 advises the agency, so both are judgements.

- id: q_fact_inference_judgement_0035
  difficulty: medium
  skill: verdict_with_figures
  statements:
  - text: Reserving 70 per cent of the telescope’s nights for the founding universities is unfair
      to younger institutions.
    category: J
    rationale: “Unfair” is a verdict on the allocation.
  - text: The allocation committee graded 38 of this year’s 210 proposals as outstanding and gave
      time to 25.
    category: F
    rationale: The grades and awards are in the committee’s records.
  - text: Each proposal must state what the applicant expects to find, according to the observatory’s
      instructions.
    category: F
    rationale: It reports an instruction to applicants.
  - text: Applications having risen every year since the telescope opened, the odds of winning
      time will lengthen again next round.
    category: I
    rationale: Next round’s odds are predicted from a trend.
  distractors:
  - text: JIFJ
    distractorType: missed_signal
    rationale: Statement 2 tallies the committee’s grades, and 4 forecasts tougher odds without
      complaining of them.
  - text: IFFJ
    distractorType: missed_signal
    rationale: Statement 1 calls the allocation unfair, while 4 merely extends a trend.
  - text: IIFI
    distractorType: missed_signal
    rationale: Statement 1 objects to a known share, and 2 lists decisions already taken; nothing
      is deduced in either.
  explanation: The percentage in statement 1 is only the subject of the sentence; ==its claim
    is that the share is unfair==. “Outstanding” in statement 2 is the committee’s grade and “must”
    in 3 is the observatory’s instruction. Statement 4 carries a trend into the next round.

- id: q_fact_inference_judgement_0036
  difficulty: medium
  skill: inferred_cause
  statements:
  - text: Engineers at the control centre have declared the navigation satellite’s third clock
      unreliable and switched it off.
    category: F
    rationale: Their declaration and action are logged.
  - text: Buying all 21 clocks for the fleet from a single supplier was asking for trouble.
    category: J
    rationale: “Asking for trouble” calls the purchase imprudent.
  - text: Five clocks failing at almost the same age points to a shared manufacturing defect.
    category: I
    rationale: A hidden defect is concluded from the pattern of failures.
  - text: It follows that the agency must put reliability before price when it next invites bids.
    category: J
    rationale: Despite “it follows”, this tells the agency what to value.
  distractors:
  - text: IFIJ
    distractorType: missed_signal
    rationale: Statement 1 records the engineers’ decision, and 2 criticises the way the clocks
      were bought.
  - text: IJFJ
    distractorType: too_strong
    rationale: Statement 1 is a logged action, but the defect in 3 has only been deduced.
  - text: FFFJ
    distractorType: too_narrow
    rationale: The 21 clocks in statement 2 come with a criticism, and the five in 3 with a deduction.
  explanation: Statement 4 borrows the language of logic, but ==what “follows” is a piece of advice==,
    so it is a judgement, as is the criticism in 2. The real deduction is statement 3, from failure
    ages to a defect. Statement 1 records what the engineers did.

- id: q_fact_inference_judgement_0037
  difficulty: hard
  skill: prediction
  statements:
  - text: Developers shunned the offshore wind auction, which closed without a bid after what
      the organisers admit was poor publicity.
    category: F
    rationale: The absence of bids and the organisers’ admission are both on record.
  - text: The same developers bid eagerly for dearer sites abroad, so it was not the lease price
      that put them off.
    category: I
    rationale: One motive is ruled out by reasoning from their other bids.
  - text: With seabed surveys alone taking three years, the target of a working wind farm in two
      is going to be missed.
    category: I
    rationale: A missed target is predicted from the time that surveys take.
  - text: A consultant hired after the auction recommended guaranteeing developers a fixed price
      for 25 years.
    category: F
    rationale: It reports a consultant’s recommendation.
  distractors:
  - text: JIJF
    distractorType: missed_signal
    rationale: “Poor” in statement 1 is the organisers’ admission, and 3 predicts a missed target
      without censure.
  - text: JIIF
    distractorType: missed_signal
    rationale: Statement 1 records an auction result and an admission; the writer adds no criticism.
  - text: FIJF
    distractorType: unsupported
    rationale: Statement 3 says that the target will be missed, not that anyone was wrong to set
      it.
  explanation: All four statements concern a failure, but the writer never blames anyone. Statements
    1 and 4 report an admission and a recommendation made by others. Statement 2 eliminates a
    motive, and 3 ==predicts a miss from the length of the surveys==, so both are inferences.

- id: q_fact_inference_judgement_0038
  difficulty: easy
  skill: verdict_with_figures
  statements:
  - text: Commuters surveyed at the toll plaza voted the sea bridge the greatest improvement to
      the city in a decade.
    category: F
    rationale: The survey’s result can be checked.
  - text: A toll of ₹250 each way is far too steep for a bridge built with public money.
    category: J
    rationale: “Far too steep” objects to the toll.
  - text: Ferry queues have shortened since the opening, which indicates that many passengers
      have switched to the bridge.
    category: I
    rationale: The switch is concluded from the shorter queues.
  - text: Two-wheelers must use the old causeway, under a traffic order displayed at both ends
      of the bridge.
    category: F
    rationale: The order is on display for anyone to read.
  distractors:
  - text: FFJI
    distractorType: too_narrow
    rationale: Statement 2 objects to the toll it quotes, 3 only explains the queues, and 4 reports
      an order.
  - text: IJJI
    distractorType: missed_signal
    rationale: Statements 1 and 4 report a vote and an order, and 3 interprets the queues without
      a verdict.
  - text: IFIF
    distractorType: too_narrow
    rationale: Statement 1 gives a survey result, while the amount in 2 is there to be called
      excessive.
  explanation: 'Statement 2 has a number and statement 1 has a superlative, yet 2 is the judgement:
    ==the writer calls the toll too steep==, whereas the praise in 1 is the commuters’. Statement
    3 explains the shorter queues, and 4 reports a traffic order.'

- id: q_fact_inference_judgement_0039
  difficulty: hard
  skill: prediction
  statements:
  - text: The chip plant’s promoters promised 5,000 jobs in a brochure that calls the site ideal
      in every respect.
    category: F
    rationale: The promise and the praise are printed in the brochure.
  - text: Granting one factory 18 million litres a day, while nearby villages get water twice
      a week, gets the priorities backwards.
    category: J
    rationale: It condemns the order of priorities.
  - text: The reservoir cannot supply both the plant and the town in a dry year, the water board’s
      chief engineer testified last week.
    category: F
    rationale: It reports the engineer’s testimony.
  - text: Having ordered a desalination unit, the promoters are themselves none too confident
      of the reservoir.
    category: I
    rationale: The promoters’ private doubts are read from their purchase.
  distractors:
  - text: FFIJ
    distractorType: missed_signal
    rationale: Statement 2 ends in a rebuke, 3 is testimony, and 4 deduces the promoters’ doubts
      without criticising them.
  - text: FJIJ
    distractorType: missed_signal
    rationale: The conclusion in statement 3 is the engineer’s, and 4 reads a state of mind from
      an order.
  - text: FFII
    distractorType: too_narrow
    rationale: Statement 2 uses its figures to condemn, and 3 only repeats what the engineer testified.
  explanation: The last words of statement 3 turn a conclusion into reported testimony. Statement
    4 may sound like a dig, but it ==works out what the promoters believe from what they bought==.
    Statement 2 attacks the water allocation, and 1 describes a brochure.

- id: q_fact_inference_judgement_0040
  difficulty: easy
  skill: recommendation
  statements:
  - text: The city was right to try hydrogen buses on one route before ordering a whole fleet.
    category: J
    rationale: “Was right” approves of the trial.
  - text: Given their high running costs, the remaining money would be better spent on ordinary
      electric buses.
    category: J
    rationale: It recommends another use for the money.
  - text: The manufacturer claims that the price of hydrogen will halve within the next six years.
    category: F
    rationale: That the manufacturer claims this can be verified.
  - text: Drivers who filled in the depot’s questionnaire mostly rated the new buses as excellent.
    category: F
    rationale: The questionnaires hold these ratings.
  distractors:
  - text: IFFJ
    distractorType: missed_signal
    rationale: Statements 1 and 2 approve and advise, whereas “excellent” in 4 is the drivers’
      word.
  - text: JFIJ
    distractorType: missed_signal
    rationale: Statement 2 is the writer’s advice, while 3 and 4 pass on a manufacturer’s forecast
      and drivers’ ratings.
  - text: IJIF
    distractorType: missed_signal
    rationale: Statement 1 endorses the trial, and the forecast in 3 is attributed to the manufacturer.
  explanation: The writer speaks in the first two statements, approving of the trial and recommending
    a change of plan. The last two ==pass on what other people think==. A manufacturer’s forecast
    and drivers’ ratings may be wrong, but it is a checkable fact that they were given.

- id: q_fact_inference_judgement_0041
  difficulty: medium
  skill: inferred_present
  statements:
  - text: A visiting critic wrote that the biennale had become bloated, timid and far too pleased
      with itself.
    category: F
    rationale: The critic’s article can be read.
  - text: Hotel bookings barely rose during the show, so most of its visitors must have been local
      people.
    category: I
    rationale: The visitors’ origin is deduced from hotel bookings.
  - text: The organisers’ agreement with the port says that the warehouses should be returned
      in good condition.
    category: F
    rationale: It gives a term of the agreement.
  - text: Artists who waited eight months for their fees have every reason to feel ill used.
    category: J
    rationale: The writer endorses the artists’ grievance.
  distractors:
  - text: FJJJ
    distractorType: wrong_sense
    rationale: “Must have” in statement 2 marks a deduction, and “should” in 3 is a term of a
      contract.
  - text: IIJF
    distractorType: missed_signal
    rationale: Statements 1 and 3 report a review and an agreement, and it is 4 that takes a side.
  - text: IJFF
    distractorType: missed_signal
    rationale: Statement 1 quotes a critic, 2 deduces who came, and 4 declares a grievance justified.
  explanation: Statement 2 ==reasons from hotel bookings to who the visitors were==, so its “must”
    is one of deduction. Statements 1 and 3 borrow their evaluative words from a critic and a
    contract. In statement 4, “every reason to feel ill used” is the writer’s own sympathy.

- id: q_fact_inference_judgement_0042
  difficulty: easy
  skill: reported_view
  statements:
  - text: Regulars at the old cinema in Kolhapur have signed a petition calling its closure a
      tragedy.
    category: F
    rationale: The petition and its wording can be seen.
  - text: The owner says that he expects the building to fetch more as a wedding hall.
    category: F
    rationale: It reports the owner’s stated expectation.
  - text: A fire officer’s notice on the door states that the balcony must never be used.
    category: F
    rationale: The notice is there to be read.
  - text: As the seats have already been sold to a school, the cinema is unlikely ever to reopen.
    category: I
    rationale: Its future is predicted from the sale of the seats.
  distractors:
  - text: JIFF
    distractorType: missed_signal
    rationale: Statements 1 and 2 report the regulars and the owner, while 4 is the writer’s own
      prediction.
  - text: FIJF
    distractorType: missed_signal
    rationale: The expectation in statement 2 and the ban in 3 are other people’s, and 4 goes
      beyond the record.
  - text: JFJI
    distractorType: missed_signal
    rationale: “Tragedy” in statement 1 comes from a petition and “must never” in 3 from a notice.
  explanation: A petition, an owner and a fire officer supply the opinions in the first three
    statements, and the writer simply reports them. Statement 4 has no such source. It ==moves
    from the sold seats to the cinema’s future==, which makes it the only inference.

- id: q_fact_inference_judgement_0043
  difficulty: hard
  skill: inferred_past
  statements:
  - text: The undated tape, with a train whistle sounding behind the singer, was made after the
      railway reached her village.
    category: I
    rationale: An unknown date is concluded from a background sound.
  - text: The collector, whose notebooks misspell the commonest words in the songs, had only a
      weak grasp of the dialect.
    category: I
    rationale: His command of the dialect is deduced from his spelling.
  - text: To record 600 singers and write down the names of only 14 was a discourtesy on his part.
    category: J
    rationale: “A discourtesy” reproaches the collector.
  - text: The archive’s catalogue marks a third of the tapes as poor and advises against playing
      them.
    category: F
    rationale: The grades and the advice are in the catalogue.
  distractors:
  - text: IFJF
    distractorType: too_strong
    rationale: The misspellings in statement 2 can be seen, but the collector’s grasp of the dialect
      is concluded from them.
  - text: IFJJ
    distractorType: too_strong
    rationale: Statement 2 deduces an ability from notebooks, and the advice in 4 is the catalogue’s.
  - text: IIJJ
    distractorType: missed_signal
    rationale: Statement 4 tells you how the catalogue grades the tapes, not what the writer thinks
      of them.
  explanation: Statements 1 and 2 both tuck their evidence into the sentence and state the conclusion
    flatly. In 2, ==misspellings are the clue and weak dialect the deduction==. Statement 3 counts
    names in order to allege discourtesy, while 4 reports a catalogue’s grades.

- id: q_fact_inference_judgement_0044
  difficulty: hard
  skill: verdict_with_figures
  statements:
  - text: By drawing 31,000 people to its final, the women’s league has earned the evening slots
      now given to the men.
    category: J
    rationale: “Has earned” asserts what the league deserves.
  - text: A match fee of one-eighth of the men’s, for the same 40 overs, cannot be justified.
    category: J
    rationale: It declares the pay gap unjustifiable.
  - text: Nearly all the replica shirts sold were in children’s sizes, so the league’s television
      audience is a young one too.
    category: I
    rationale: The audience’s age is concluded from shirt sales.
  - text: Every women’s match this season began at eleven in the morning, and none was played
      on a Sunday.
    category: F
    rationale: The fixture list would confirm this.
  distractors:
  - text: FJFF
    distractorType: too_narrow
    rationale: The crowd in statement 1 supports a claim about what is deserved, and the shirts
      in 3 support a deduction.
  - text: JIFF
    distractorType: missed_signal
    rationale: “Cannot be justified” in statement 2 is a verdict, and 3 goes from shirt sizes
      to an uncounted audience.
  - text: FIIF
    distractorType: too_narrow
    rationale: Statements 1 and 2 use their figures to argue that the players are treated unjustly.
  explanation: Statements 1 and 3 both argue from evidence, but ==one concludes what the league
    deserves and the other who watches it==. That makes 1 a judgement and 3 an inference. Statement
    2 condemns the fee, and 4 gives the schedule without comment.

- id: q_fact_inference_judgement_0045
  difficulty: easy
  skill: prediction
  statements:
  - text: Her times have improved at every meeting this season, so the sprinter will probably
      qualify for the para games.
    category: I
    rationale: Qualification is predicted from her recent times.
  - text: A stadium that hosts wheelchair races but has no ramp to its changing rooms is a disgrace.
    category: J
    rationale: “A disgrace” is the writer’s condemnation.
  - text: The national coach described this year’s squad as the strongest he had ever trained.
    category: F
    rationale: The coach’s description can be confirmed.
  - text: Entries doubled in the month after the televised final, which suggests that the broadcast
      inspired newcomers.
    category: I
    rationale: The broadcast’s influence is concluded from the timing.
  distractors:
  - text: FJJI
    distractorType: missed_signal
    rationale: Statement 1 is a forecast, and the praise in 3 is the coach’s.
  - text: FFFJ
    distractorType: too_strong
    rationale: Statements 1 and 4 go beyond the results they cite, and 2 is an outright condemnation.
  - text: IFJJ
    distractorType: missed_signal
    rationale: Statement 2 holds the writer’s only verdict; 3 quotes a coach and 4 proposes a
      cause.
  explanation: Statement 1 predicts a result and statement 4 proposes a cause, and ==both go beyond
    the figures they start from==. Statement 2 calls the stadium a disgrace. Statement 3 also
    evaluates, but the evaluation is the coach’s, so reporting it is a fact.

- id: q_fact_inference_judgement_0046
  difficulty: hard
  skill: inferred_present
  statements:
  - text: A franchise that stopped bidding for three players at exactly ₹4 crore had fixed that
      ceiling before it entered the room.
    category: I
    rationale: A private decision is deduced from the pattern of bids.
  - text: The uncapped spinner went for eleven times his base price, a sum that one rival coach
      called madness.
    category: F
    rationale: The price and the coach’s remark are both recorded.
  - text: Players who are bought and sold on live television are due at least a say in where they
      go.
    category: J
    rationale: “Are due” asserts what players are entitled to.
  - text: Left with one wicketkeeper for a fourteen-match season, the champions will be looking
      for another before long.
    category: I
    rationale: The team’s next move is predicted from its squad.
  distractors:
  - text: JFFI
    distractorType: missed_signal
    rationale: Statement 1 deduces a ceiling without criticising it, while 3 asserts a right that
      no cited rule grants.
  - text: JFJI
    distractorType: unsupported
    rationale: Statement 1 works out the franchise’s plan and says nothing about whether the plan
      was sound.
  - text: IFFI
    distractorType: missed_signal
    rationale: “Are due” in statement 3 is the writer’s view of what players deserve, not a report
      of any rule.
  explanation: Statement 1 describes a decision that nobody outside the franchise saw; ==three
    identical stopping points are the evidence==. Statement 4 predicts a purchase. Statement 2
    reports a price and a remark, while 3 quietly claims a right for players, which is a judgement.

- id: q_fact_inference_judgement_0047
  difficulty: medium
  skill: checkable_record
  statements:
  - text: Users who turned off automatic play watched 19 fewer minutes a day, on average, than
      those who left it on.
    category: F
    rationale: It reports a measured difference without naming a cause.
  - text: The video app’s designers predicted in an internal memo that a bedtime reminder would
      be widely ignored.
    category: F
    rationale: The memo would show this prediction.
  - text: Building a product to keep children awake past midnight is a shabby way to make a living.
    category: J
    rationale: “Shabby” condemns the business.
  - text: The company’s sudden hiring of child psychologists shows that it sees regulation coming.
    category: I
    rationale: The company’s expectation is read from its hiring.
  distractors:
  - text: IFJF
    distractorType: too_strong
    rationale: Statement 1 stops at a measured gap, whereas 4 claims to know what the company
      foresees.
  - text: FIIF
    distractorType: missed_signal
    rationale: Statement 2 cites a memo, 3 condemns, and “shows” in 4 introduces a reading of
      motive.
  - text: IIII
    distractorType: unsupported
    rationale: Statements 1 and 2 report data and a memo, and 3 expresses contempt; none of them
      deduces anything.
  explanation: Statement 1 invites you to conclude that automatic play causes longer viewing,
    but it does not say so; it is a fact. Statement 4 ==uses “shows” to reach an unseen motive==,
    so it is an inference. Statement 2 reports a memo and 3 condemns the business.

- id: q_fact_inference_judgement_0048
  difficulty: hard
  skill: implied_verdict
  statements:
  - text: A newspaper that takes one click to join and three telephone calls to leave has forgotten
      what it owes its readers.
    category: J
    rationale: It accuses the paper of failing in a duty.
  - text: Flood warnings, which 2 lakh people tried to read last August, do not belong behind
      a paywall.
    category: J
    rationale: “Do not belong” says where warnings ought to be.
  - text: 'Readers who pay will stay longer than readers who do not: so the editor assured shareholders
      at the annual meeting.'
    category: F
    rationale: It reports an assurance given by the editor.
  - text: Among those who cancelled last year, “poor value” was the reason most often ticked on
      the exit form.
    category: F
    rationale: The ticks on the form can be counted.
  distractors:
  - text: FIJF
    distractorType: missed_signal
    rationale: Statements 1 and 2 both rebuke the paper, while 3 only repeats the editor’s assurance.
  - text: FIFF
    distractorType: too_narrow
    rationale: The clicks and calls in statement 1 lead to a rebuke, and 2 says what is proper,
      not what is probable.
  - text: JIJF
    distractorType: missed_signal
    rationale: Statement 2 objects to the paywall, and the confident claim in 3 is the editor’s.
  explanation: Neither judgement uses “should” or “bad”. Statement 1 speaks of what a paper owes,
    and 2 of where warnings belong; ==both appeal to a standard of proper conduct==. Statements
    3 and 4 contain a forecast and a complaint, but report them from an editor and a form.

- id: q_fact_inference_judgement_0049
  difficulty: medium
  skill: inferred_past
  statements:
  - text: On page nine the lettering changes abruptly, so a second artist must have finished the
      comic.
    category: I
    rationale: A change of artist is deduced from the lettering.
  - text: At their convention last year, collectors voted the 1978 issue the most beautiful in
      the series.
    category: F
    rationale: The vote’s outcome is on record.
  - text: The original contract says that the artist should receive nothing further for any reprint.
    category: F
    rationale: The contract’s terms can be read.
  - text: With the first reprint sold out in a week, the publisher can be expected to revive other
      titles.
    category: I
    rationale: The publisher’s next step is predicted from sales.
  distractors:
  - text: IJFJ
    distractorType: missed_signal
    rationale: “Most beautiful” in statement 2 is the collectors’ vote, and “expected” in 4 means
      predicted, not required.
  - text: FJFI
    distractorType: too_strong
    rationale: The second artist in statement 1 is deduced, whereas the vote in 2 really took
      place.
  - text: FFFJ
    distractorType: too_strong
    rationale: Statement 1 reasons from lettering and 4 foresees more reprints, so neither is
      a record.
  explanation: The “must” in statement 1 introduces ==a deduction from a change in lettering==,
    and “can be expected” in 4 introduces a forecast. The two middle statements contain a superlative
    and a “should”, but these come from a vote and a contract, both checkable.

- id: q_fact_inference_judgement_0050
  difficulty: easy
  skill: inferred_cause
  statements:
  - text: On its cover, the institute’s prospectus boasts that the welding course is the best
      in the state.
    category: F
    rationale: The boast is printed in the prospectus.
  - text: Most trainees who drop out do so at harvest time, which suggests that their families
      need them in the fields.
    category: I
    rationale: A reason for leaving is concluded from its timing.
  - text: Now that a shipyard is opening nearby, applications for the course are likely to rise.
    category: I
    rationale: Future applications are predicted from the shipyard’s arrival.
  - text: Teaching students on machines that industry abandoned twenty years ago is a waste of
      their youth.
    category: J
    rationale: “A waste” condemns the training.
  distractors:
  - text: JFIJ
    distractorType: missed_signal
    rationale: Statement 1 reports a boast, and 2 goes beyond the dropout dates to a reason.
  - text: JIFF
    distractorType: missed_signal
    rationale: The praise in statement 1 is the prospectus’s, 3 is a forecast, and 4 is a condemnation.
  - text: FFFF
    distractorType: too_strong
    rationale: Statements 2 and 3 reach beyond their evidence, and “a waste” in 4 is an opinion.
  explanation: Statement 2 looks for a cause and statement 3 for a consequence, and ==neither
    has been observed==, so both are inferences. Statement 1 tells you what a prospectus claims.
    Statement 4 is the writer’s own complaint about outdated machines.
