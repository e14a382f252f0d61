- id: q_odd_sentence_0141
  difficulty: easy
  skill: different_viewpoint
  sentences:
    - text: >-
        Prospectors looking for gold in dry country sometimes begin by taking samples from termite
        mounds.
      rationale: >-
        It introduces the sampling of mounds, which the rest explains.
    - text: >-
        The insects dig many metres down for damp clay, and carry it up grain by grain.
      rationale: >-
        It explains where the material comes from.
    - text: >-
        If there is ore below, traces of it will therefore be built into their walls.
      rationale: >-
        It shows why a mound can reveal gold.
    - text: >-
        A few hours with a trowel can thus do the work of an expensive drilling rig.
      rationale: >-
        It gives the benefit to the prospector.
  oddSentence: >-
    To an anteater, the same mound is a meal that must be eaten quickly.
  explanation: >-
    The paragraph explains ==why termite mounds are useful to prospectors==: they bring deep soil to
    the surface. The anteater has its own interest in a mound, but a meal has no connection with
    ore, samples or the saving on drilling.

- id: q_odd_sentence_0142
  difficulty: hard
  skill: rival_explanation
  sentences:
    - text: >-
        People who plant milkweed for monarch butterflies often choose a tropical kind that stays
        green all year.
      rationale: >-
        It introduces the well-meant choice.
    - text: >-
        It seems the more generous gift, since the native kinds die back every autumn.
      rationale: >-
        It explains why an evergreen milkweed appeals to gardeners.
    - text: >-
        That yearly death, however, also disposes of the parasites that visiting butterflies have
        left on the leaves.
      rationale: >-
        It reveals the hidden use of dying back.
    - text: >-
        On a plant that never rests they accumulate, and each brood of caterpillars eats a larger
        dose than the last.
      rationale: >-
        It shows the harm done by the evergreen kind.
  oddSentence: >-
    Weedkillers are the main reason why so little of it is left on farmland.
  explanation: >-
    The paragraph explains ==how evergreen milkweed harms the butterflies== by letting parasites
    build up. Weedkillers are another threat to monarchs, but they explain a shortage of the plant
    on farms. The trouble described here arises in gardens, from a plant that is available for too
    long.

- id: q_odd_sentence_0143
  difficulty: medium
  skill: different_stage
  sentences:
    - text: >-
        Farmers cutting peat in Ireland still turn up wooden tubs of butter that were buried many
        centuries ago.
      rationale: >-
        It introduces the buried butter that needs explaining.
    - text: >-
        It is unlikely that so many people simply mislaid so valuable a food.
      rationale: >-
        It rules out accident and calls for a purpose.
    - text: >-
        A bog is cold, acid and almost airless, which makes it a very passable refrigerator.
      rationale: >-
        It supplies the purpose, storage.
    - text: >-
        The tubs that we find are presumably the few whose owners never came back for them.
      rationale: >-
        It explains why stored butter was left behind.
  oddSentence: >-
    The cut peat is stacked in the wind for weeks before it will burn.
  explanation: >-
    The paragraph explains ==why butter is found in bogs==: it was stored there and never collected.
    Stacking the peat is the next step in the farmers’ work, but their cutting is mentioned only to
    say how the tubs come to light.

- id: q_odd_sentence_0144
  difficulty: hard
  skill: mismatched_conclusion
  sentences:
    - text: >-
        The first picture of a black hole required a telescope as wide as the Earth, which nobody
        was offering to build.
      rationale: >-
        It states the impossible requirement of a planet-sized telescope.
    - text: >-
        Astronomers realised, however, that they did not need the whole of such an instrument.
      rationale: >-
        It suggests that parts of the giant telescope might be enough.
    - text: >-
        A mirror that has been mostly painted over will still form an image, provided that the clear
        patches lie far apart.
      rationale: >-
        It explains why parts can stand for the whole.
    - text: >-
        A handful of dishes, scattered from Hawaii to the South Pole, served as the patches.
      rationale: >-
        It applies the mirror’s principle to the real telescopes.
  oddSentence: >-
    What counted, in other words, was less where the dishes stood than how many of them there were.
  explanation: >-
    The paragraph explains that a few dishes can act as one huge telescope, like clear patches on a
    painted mirror. The sentence with “in other words” claims to restate this but ==reverses what
    matters==: a handful was enough, provided that they stood far apart.

- id: q_odd_sentence_0145
  difficulty: easy
  skill: mismatched_remedy
  sentences:
    - text: >-
        The only road to the island where Lorcan lives is covered by the sea twice a day.
      rationale: >-
        It introduces the tidal road.
    - text: >-
        Safe times are posted at both ends, yet every month some visitor has to be rescued from the
        roof of a car.
      rationale: >-
        It shows that posting the safe times does not stop visitors being caught.
    - text: >-
        The islanders decided that a table of figures was too easy to argue with.
      rationale: >-
        It diagnoses why the notices fail and prepares for something stronger.
    - text: >-
        Beside it they have now put a large photograph of the last driver who thought he could make
        it.
      rationale: >-
        It gives their more persuasive warning.
  oddSentence: >-
    They wash their own cars every week to keep the salt from rusting them.
  explanation: >-
    The problem is that ==visitors ignore the tide tables==, and the photograph is the islanders’
    answer. Washing cars is another thing that they do because of the sea, but it prevents rust and
    would stop nobody from driving into the tide.

- id: q_odd_sentence_0146
  difficulty: medium
  skill: opposite_stance
  sentences:
    - text: >-
        Roman aqueducts are sometimes said to have poisoned the empire by delivering water through
        lead pipes.
      rationale: >-
        It states the charge against lead pipes that the two reasons answer.
    - text: >-
        There are two reasons for thinking that the dose was smaller than this suggests.
      rationale: >-
        It promises two reasons for doubting that the pipes gave off much lead.
    - text: >-
        The water never stood still, so it had little time to pick up the metal.
      rationale: >-
        Constant flow is the first reason why little lead entered the water.
    - text: >-
        It also coated the pipes with lime, until it was scarcely touching them at all.
      rationale: >-
        The coating of lime is the second reason why little lead entered the water.
  oddSentence: >-
    Worse, cooks sweetened wine with a syrup boiled down in lead pans.
  explanation: >-
    The writer ==plays down the danger of lead pipes== and gives two reasons. The syrup was a real
    source of lead, but “Worse” adds to an accusation that this paragraph is busy answering, and it
    cannot be either of the two promised reasons.

- id: q_odd_sentence_0147
  difficulty: hard
  skill: mismatched_conclusion
  sentences:
    - text: >-
        A bearing that is about to fail begins to vibrate weeks before it makes any sound that a
        person could hear.
      rationale: >-
        It gives the fact that makes early warning possible.
    - text: >-
        Balraj’s mill used to replace all its bearings every year, throwing away many good ones and
        still missing a few bad.
      rationale: >-
        It describes the old practice and its two faults.
    - text: >-
        It now listens to each with a sensor and changes only those that have started to complain.
      rationale: >-
        It describes the new practice, which uses the vibration.
    - text: >-
        Both kinds of mistake have become rare, although the mill does less maintenance than before.
      rationale: >-
        “Both kinds” are the two faults of the yearly routine.
  oddSentence: >-
    Regular replacement, in other words, is a small price to pay for never being taken by surprise.
  explanation: >-
    The mill gave up yearly replacement because it wasted good bearings and still missed bad ones.
    The sentence praising regular replacement claims to restate the argument, yet ==the routine did
    not prevent surprises==. “Both kinds of mistake” is the ending that matches the two faults.

- id: q_odd_sentence_0148
  difficulty: easy
  skill: different_stage
  sentences:
    - text: >-
        A miller could send a message to the whole village by the position in which he stopped his
        sails.
      rationale: >-
        It introduces the sails as signals.
    - text: >-
        If the top one was halted just short of upright, there was good news, such as a birth.
      rationale: >-
        It gives the position of the sail that meant good news.
    - text: >-
        If it had been allowed to go just past, somebody had died.
      rationale: >-
        It gives the position that meant a death, which “Either way” requires.
    - text: >-
        Either way, people working in distant fields knew before anyone could have run to tell them.
      rationale: >-
        “Either way” covers both signals and gives their value.
  oddSentence: >-
    Many of the mills have since been turned into homes and tea rooms.
  explanation: >-
    The paragraph explains ==how stopped sails carried good or bad news==. The conversion of mills
    into homes belongs to a later period, when they had ceased to work, and tells us nothing about
    the signals or who read them.

- id: q_odd_sentence_0149
  difficulty: medium
  skill: different_viewpoint
  sentences:
    - text: >-
        A firm once spent a fortune laying a straighter optical fibre between two stock exchanges.
      rationale: >-
        It introduces the costly fibre whose value has to be explained.
    - text: >-
        The new route saved about three thousandths of a second, far less than it takes to blink.
      rationale: >-
        It gives the tiny gain and so raises a puzzle.
    - text: >-
        To a trading computer, however, the size of a lead is of no importance.
      rationale: >-
        It explains that for a trading computer even a tiny lead counts.
    - text: >-
        Whichever order arrives first takes the whole profit, and the second might as well have come
        by post.
      rationale: >-
        It explains why any lead is enough.
  oddSentence: >-
    Landowners along the way were puzzled but glad to be paid for a trench.
  explanation: >-
    The paragraph explains ==why a tiny saving of time was worth a fortune==: in trading, the first
    order wins everything. The landowners saw the same project from outside, and their payment
    explains neither the saving nor its value.

- id: q_odd_sentence_0150
  difficulty: hard
  skill: mismatched_remedy
  sentences:
    - text: >-
        A large bronze cannot be cast solid, because so thick a mass of metal would shrink and tear
        as it cooled.
      rationale: >-
        It explains why a statue must be hollow.
    - text: >-
        The sculptor therefore spreads a thin skin of wax over a clay core, and encloses the whole
        in more clay.
      rationale: >-
        It gives the method of making it hollow.
    - text: >-
        This creates a new difficulty, for when the wax is melted out there is nothing to hold the
        core in place.
      rationale: >-
        It names the problem that the method causes.
    - text: >-
        Hence the iron pins, driven through from the outside, whose traces can be found on many
        ancient statues.
      rationale: >-
        The pins hold the core and so solve that problem.
  oddSentence: >-
    Narrow vents are added to let the trapped air escape ahead of the metal.
  explanation: >-
    The difficulty raised is that the core will shift once the wax has gone, and the pins prevent
    this. Vents are just as necessary in casting, but ==they deal with trapped air, not a loose
    core==. They cannot answer the “new difficulty”, and it must be answered.

- id: q_odd_sentence_0151
  difficulty: easy
  skill: different_aspect
  sentences:
    - text: >-
        When Masaru began writing radio plays, he recorded real sounds for them and was dismayed by
        the result.
      rationale: >-
        It introduces the failure of real sounds.
    - text: >-
        Real rain, for example, came out as a hiss, and a real fire was likewise unrecognisable.
      rationale: >-
        Rain and fire are the two failed recordings that the technician then replaces.
    - text: >-
        An old technician showed him how to do the first with rice on a tray and the second with
        crumpled cellophane.
      rationale: >-
        Rice and cellophane stand in for the rain and the fire.
    - text: >-
        Listeners, he learnt, recognise their idea of a sound more readily than the sound itself.
      rationale: >-
        It draws the lesson from the substitutes’ success.
  oddSentence: >-
    The actors turn their pages away from the microphone, and seldom learn their lines.
  explanation: >-
    The paragraph shows that ==imitation sounds convince listeners better than real ones==. The
    actors’ handling of their scripts is another feature of a radio studio, but it has nothing to do
    with rain, fire or the lesson that Masaru learnt.

- id: q_odd_sentence_0152
  difficulty: medium
  skill: different_viewpoint
  sentences:
    - text: >-
        Cameramen who missed a battle would sometimes stage it afterwards with borrowed soldiers.
      rationale: >-
        It introduces the faking of news film.
    - text: >-
        Their versions had charging men and falling bodies, all conveniently close to the lens.
      rationale: >-
        It shows how dramatic the staged battles looked.
    - text: >-
        Genuine film, shot from a safe distance, showed little except smoke and an empty field.
      rationale: >-
        It supplies the dull real footage that “both” requires.
    - text: >-
        Audiences who saw both were apt to complain that the real one was the fake.
      rationale: >-
        It gives the ironic result of the contrast.
  oddSentence: >-
    Army censors cared only that no picture should give away the position of the guns.
  explanation: >-
    The paragraph contrasts staged and genuine battle film to show that ==the fake looked more real
    to audiences==. The censors judged war pictures by a different test, secrecy, which has no
    bearing on whether a film was staged or on which kind people believed.

- id: q_odd_sentence_0153
  difficulty: hard
  skill: misleading_link
  sentences:
    - text: >-
        The children in a long-running comic strip may stay eight years old for half a century.
      rationale: >-
        It states the convention of ageless characters.
    - text: >-
        Readers accept this without a murmur, yet write in to complain if the family still has a
        telephone with a dial.
      rationale: >-
        It shows that they do expect the setting to age.
    - text: >-
        The artist must therefore move the world forward while holding its inhabitants still.
      rationale: >-
        It combines ageless characters and a changing world into the artist’s task.
    - text: >-
        It is done one object at a time, so that nobody can name the day on which the century
        changed.
      rationale: >-
        Changing one object at a time is how the world is moved forward unnoticed.
  oddSentence: >-
    The same readers protest loudly whenever an editor tries to drop the strip.
  explanation: >-
    The paragraph is about ==updating the setting while the characters never age==. The sentence
    about dropping the strip refers to the same readers and another complaint, but it concerns their
    loyalty. Inserted after their letters, it would cut “therefore” off from the outdated telephone.

- id: q_odd_sentence_0154
  difficulty: easy
  skill: mismatched_example
  sentences:
    - text: >-
        An abacus makes visible something that written numbers hide from a beginner.
      rationale: >-
        It claims that the abacus reveals something.
    - text: >-
        On paper, carrying a one is just a rule, performed because the teacher says so.
      rationale: >-
        It names what is obscure in writing.
    - text: >-
        On the frame, the child runs out of beads in one column and has to trade ten for one in the
        next.
      rationale: >-
        It shows the same step made physical.
    - text: >-
        Having made that exchange with her fingers, she knows what the little written figure stands
        for.
      rationale: >-
        It shows the understanding carried back to paper.
  oddSentence: >-
    Some shopkeepers, for example, still prefer one because it needs no batteries.
  explanation: >-
    The paragraph explains ==how an abacus helps a child to understand carrying==. The shopkeepers
    are offered as an example, but they illustrate its convenience for adults who can already
    calculate, which is not a claim that the paragraph makes.

- id: q_odd_sentence_0155
  difficulty: hard
  skill: opposite_stance
  sentences:
    - text: >-
        Children drilled in reading at four are well ahead, at six, of those who spent the time
        playing.
      rationale: >-
        It reports the early advantage.
    - text: >-
        Schools that advertise this result seldom mention what happens if the two groups are tested
        again at eleven.
      rationale: >-
        It warns that a later result changes the picture.
    - text: >-
        By then, several studies have found, it is hard to tell which child was which.
      rationale: >-
        It reports that the early readers’ lead has gone by eleven.
    - text: >-
        The drill has bought an earlier arrival at a place that everyone was going to reach.
      rationale: >-
        It interprets the vanished advantage.
  oddSentence: >-
    A lead of this kind feeds on itself, since the child who reads more learns more words.
  explanation: >-
    The writer argues that an early start in reading fades. The sentence about a lead feeding on
    itself is a familiar and plausible claim, but ==it predicts a widening gap==, and it is stated
    as the writer’s own view. The test at eleven shows the opposite.

- id: q_odd_sentence_0156
  difficulty: medium
  skill: different_stage
  sentences:
    - text: >-
        A printed encyclopaedia had a fixed number of pages, so every new article meant shortening
        an old one.
      rationale: >-
        It states the constraint of space.
    - text: >-
        To make room for the aeroplane, for example, an editor might have to sacrifice a minor poet
        or two.
      rationale: >-
        The poets illustrate what is cut when a new subject comes in.
    - text: >-
        The latest edition is therefore not always the fullest on any given subject.
      rationale: >-
        It concludes from the cuts that a newer edition may say less.
    - text: >-
        Historians keep the superseded sets for just this reason, and go to them to visit the poets.
      rationale: >-
        It shows historians using old editions to find what was cut.
  oddSentence: >-
    Salesmen then took the finished sets from door to door, offering easy terms.
  explanation: >-
    The paragraph explains ==why old editions contain things that new ones lack==. Selling the sets
    comes after the editing, and “then” makes it sound like the next step, but the other sentences
    are building an argument about lost articles, not following a book to market.

- id: q_odd_sentence_0157
  difficulty: medium
  skill: shifted_meaning
  sentences:
    - text: >-
        Lawyers once drafted documents with no punctuation at all, and not merely out of perversity.
      rationale: >-
        It introduces the practice and promises a reason.
    - text: >-
        A comma is easily added or scratched out, and may shift a fortune from one heir to another.
      rationale: >-
        It gives the danger of relying on marks.
    - text: >-
        It seemed safer to arrange the words so that they could bear only one meaning unaided.
      rationale: >-
        Wording that needs no commas is the lawyers’ defence against tampering.
    - text: >-
        The price of that security was a sentence that nobody else could get to the end of.
      rationale: >-
        Unreadable sentences are the price of doing without punctuation.
  oddSentence: >-
    The safest place for a will was thought to be the lawyer’s own iron chest.
  explanation: >-
    The paragraph explains why legal documents went unpunctuated. Its safety is ==safety from a
    changed meaning==, achieved by wording. The iron chest offers safety in another sense, from
    theft or fire, and has no connection with commas or long sentences.

- id: q_odd_sentence_0158
  difficulty: easy
  skill: different_viewpoint
  sentences:
    - text: >-
        Before the paper clip, clerks fastened their sheets together with an ordinary pin.
      rationale: >-
        It introduces the pin, with which the clip is compared.
    - text: >-
        It was cheap and it held well, but it made two fresh holes whenever a page was added.
      rationale: >-
        It gives the pin’s drawback.
    - text: >-
        A file that was often consulted ended up with a corner like lace.
      rationale: >-
        It shows what repeated pinholes did to a file.
    - text: >-
        The great merit of the bent wire was that it could grip without piercing.
      rationale: >-
        It shows the clip removing the drawback.
  oddSentence: >-
    Bored clerks have always found the clip a pleasant thing to twist out of shape.
  explanation: >-
    The paragraph explains ==why the clip was better than the pin==: it made no holes. That people
    enjoy twisting clips is a user’s idle pleasure, not a merit in fastening paper, and it does not
    answer the problem of the ruined corner.

- id: q_odd_sentence_0159
  difficulty: hard
  skill: opposite_stance
  sentences:
    - text: >-
        Lecturers noticed long ago that students who photocopy a chapter are less likely to read it
        than those who cannot.
      rationale: >-
        It states the puzzle that having a copy discourages reading.
    - text: >-
        It is not that the copiers are lazier, for the same student behaves both ways depending on
        whether the machine is working.
      rationale: >-
        It rules out a difference between the students.
    - text: >-
        The trouble is that queueing, paying and stapling feel so much like study.
      rationale: >-
        It identifies the effort of copying as something that passes for studying.
    - text: >-
        Once she has done something about the chapter, she loses the anxiety that would have made
        her open it.
      rationale: >-
        It shows how the effort of copying removes the motive to read.
  oddSentence: >-
    Having invested so much in the pages, she is naturally determined to get her money’s worth from
    them.
  explanation: >-
    Both the anxiety and the money’s worth follow smoothly from the queueing and paying, so check
    them against the opening. The fact to be explained is that copiers read less. Lost anxiety
    explains that, whereas ==determination to get her money’s worth would make her read more==.

- id: q_odd_sentence_0160
  difficulty: medium
  skill: mismatched_remedy
  sentences:
    - text: >-
        When Oksana’s office abolished fixed desks, people began arriving earlier and earlier to
        claim the few good chairs.
      rationale: >-
        It introduces the competition for chairs.
    - text: >-
        A booking system merely moved the race from eight in the morning to midnight, when the next
        day’s slots opened.
      rationale: >-
        The booking system shows that sharing out the chairs did not end the race.
    - text: >-
        It finally occurred to someone that no method of sharing would help while there was
        something to fight over.
      rationale: >-
        It gives the insight that points to the real cure.
    - text: >-
        Twenty more of the good chairs cost less than the software had, and peace returned at once.
      rationale: >-
        Buying more good chairs ends the scarcity behind the scramble.
  oddSentence: >-
    Lockers were installed so that nobody had to carry papers home at night.
  explanation: >-
    The problem is ==a scramble for scarce chairs==, which booking fails to stop and buying more
    ends. Lockers solve another problem caused by abolishing fixed desks, where to keep one’s
    things, and would leave the scramble exactly as it was.
